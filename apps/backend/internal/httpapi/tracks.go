package httpapi

import (
	"context"

	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/media"
)

func (s *Server) ListTracks(context.Context, oapi.ListTracksRequestObject) (oapi.ListTracksResponseObject, error) {
	return oapi.ListTracks200JSONResponse{Tracks: mapSlice(s.Media.ListTracks(), toAPITrack)}, nil
}

func toAPITrack(source media.Track) oapi.Track {
	return oapi.Track{
		ID:          source.ID,
		Title:       source.Title,
		Description: source.Description,
		Kind:        oapi.TrackKind(source.Kind),
		Category:    oapi.TrackCategory(source.Category),
		Artwork:     source.Artwork,
		DurationSec: source.DurationSec,
		Premium:     source.Premium,
		Binaural:    source.Binaural,
		FileName:    source.GetVersionedFileName(),
		SizeBytes:   source.SizeBytes,
	}
}
