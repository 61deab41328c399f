package media

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"
)

// MetadataExtension follows the track id in the name of a metadata file.
const MetadataExtension = ".json"

const versionByteCount = 8

var trackIDPattern = regexp.MustCompile(`^[a-z0-9-]{1,64}$`)

// contentTypeByExtension lists the formats that both iOS and Android decode.
var contentTypeByExtension = map[string]string{".wav": "audio/wav", ".m4a": "audio/mp4"}

// Metadata is the content of a track's metadata file. docs/audio.md describes each field.
type Metadata struct {
	Title       string `json:"title" validate:"required,max=60"`
	Description string `json:"description" validate:"required,max=200"`
	Kind        string `json:"kind" validate:"oneof=sound frequency"`
	Category    string `json:"category" validate:"oneof=relax sleep focus rest"`
	Artwork     string `json:"artwork"`
	DurationSec int    `json:"durationSec" validate:"min=60"`
	Premium     bool   `json:"premium"`
	Binaural    bool   `json:"binaural"`
	SortOrder   int    `json:"sortOrder"`
	AudioFile   string `json:"audioFile" validate:"required"`
}

// Track is a catalog entry whose audio file exists.
type Track struct {
	Metadata
	ID          string
	ContentType string
	SizeBytes   int64
	// Version is a hash of the audio file.
	Version string
}

// GetVersionedFileName returns a file name that is unique to the track's current audio.
func (t Track) GetVersionedFileName() string {
	return t.ID + "-" + t.Version + path.Ext(t.AudioFile)
}

// loadCatalog returns the tracks of directory in display order. A missing directory has none.
func loadCatalog(directory fs.FS) ([]Track, error) {
	fileNames, err := fs.Glob(directory, "*"+MetadataExtension)
	if err != nil {
		return nil, err
	}
	tracks := make([]Track, len(fileNames))
	for index, fileName := range fileNames {
		if tracks[index], err = loadTrack(directory, fileName); err != nil {
			return nil, fmt.Errorf("%s: %w", fileName, err)
		}
	}
	slices.SortStableFunc(tracks, func(left, right Track) int { return cmp.Compare(left.SortOrder, right.SortOrder) })
	return tracks, nil
}

func loadTrack(directory fs.FS, metadataFileName string) (Track, error) {
	id := strings.TrimSuffix(metadataFileName, MetadataExtension)
	if !trackIDPattern.MatchString(id) {
		return Track{}, fmt.Errorf("track id %q does not match %s", id, trackIDPattern)
	}
	metadata, err := readMetadata(directory, metadataFileName)
	if err != nil {
		return Track{}, err
	}
	contentType, isSupported := contentTypeByExtension[path.Ext(metadata.AudioFile)]
	if !isSupported {
		return Track{}, fmt.Errorf("audioFile %q must have the extension .wav or .m4a", metadata.AudioFile)
	}
	version, sizeBytes, err := hashFile(directory, metadata.AudioFile)
	if err != nil {
		return Track{}, fmt.Errorf("read audioFile: %w", err)
	}
	return Track{Metadata: metadata, ID: id, ContentType: contentType, SizeBytes: sizeBytes, Version: version}, nil
}

func readMetadata(directory fs.FS, fileName string) (Metadata, error) {
	content, err := fs.ReadFile(directory, fileName)
	if err != nil {
		return Metadata{}, err
	}
	decoder := json.NewDecoder(bytes.NewReader(content))
	// A misspelled "premium" key must not publish a track for free.
	decoder.DisallowUnknownFields()
	var metadata Metadata
	if err := decoder.Decode(&metadata); err != nil {
		return Metadata{}, err
	}
	return metadata, validator.New().Struct(metadata)
}

func hashFile(directory fs.FS, fileName string) (version string, sizeBytes int64, err error) {
	file, err := directory.Open(fileName)
	if err != nil {
		return "", 0, err
	}
	defer file.Close()
	hash := sha256.New()
	sizeBytes, err = io.Copy(hash, file)
	return hex.EncodeToString(hash.Sum(nil)[:versionByteCount]), sizeBytes, err
}
