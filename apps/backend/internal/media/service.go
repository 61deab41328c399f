// Package media serves the audio library from the media directory.
package media

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/subscription"
)

var errTrackNotFound = apperror.New(apperror.NotFound, "track_not_found", "track id does not exist")

// Service implements the media operations.
type Service struct {
	directory     string
	tracks        []Track
	subscriptions *subscription.Service
}

// NewService reads the catalog in directory once. It fails when a track is invalid.
func NewService(directory string, subscriptions *subscription.Service) (*Service, error) {
	tracks, err := loadCatalog(os.DirFS(directory))
	if err != nil {
		return nil, fmt.Errorf("load MEDIA_DIRECTORY %q: %w", directory, err)
	}
	return &Service{directory: directory, tracks: tracks, subscriptions: subscriptions}, nil
}

// ListTracks returns every track in display order.
func (s *Service) ListTracks() []Track { return s.tracks }

// OpenTrack returns the track and its audio file if userID may play it. The caller closes the file.
func (s *Service) OpenTrack(ctx context.Context, userID uuid.UUID, trackID string) (Track, *os.File, error) {
	index := slices.IndexFunc(s.tracks, func(track Track) bool { return track.ID == trackID })
	if index < 0 {
		return Track{}, nil, errTrackNotFound
	}
	track := s.tracks[index]
	if track.Premium {
		if err := s.subscriptions.RequirePremium(ctx, userID); err != nil {
			return Track{}, nil, err
		}
	}
	file, err := os.Open(filepath.Join(s.directory, track.AudioFile))
	if err != nil {
		return Track{}, nil, fmt.Errorf("open audio of track id %q: %w", trackID, err)
	}
	return track, file, nil
}
