package synthesis

import (
	"encoding/binary"
	"math"
)

const (
	wavHeaderSize      = 44
	wavChunkHeaderSize = 8
	wavFormatChunkSize = 16
	wavFormatPCM       = 1
	bytesPerSample     = 2
)

// encodeWAV returns channels, multiplied by gain, as a 16-bit PCM file. A lossy encoder would pad
// the loop with silence.
func encodeWAV(channels [][]float32, gain float64) []byte {
	frameSize := len(channels) * bytesPerSample
	dataSize := len(channels[0]) * frameSize
	file := make([]byte, wavHeaderSize+dataSize)
	copy(file, encodeWAVHeader(len(channels), dataSize))
	for channelIndex, samples := range channels {
		for frameIndex, sample := range samples {
			value := int16(math.RoundToEven(max(-1, min(1, gain*float64(sample))) * math.MaxInt16))
			binary.LittleEndian.PutUint16(file[wavHeaderSize+frameIndex*frameSize+channelIndex*bytesPerSample:], uint16(value))
		}
	}
	return file
}

func encodeWAVHeader(channelCount, dataSize int) []byte {
	order := binary.LittleEndian
	frameSize := channelCount * bytesPerSample
	header := order.AppendUint32([]byte("RIFF"), uint32(wavHeaderSize-wavChunkHeaderSize+dataSize))
	header = order.AppendUint32(append(header, "WAVEfmt "...), wavFormatChunkSize)
	header = order.AppendUint16(header, wavFormatPCM)
	header = order.AppendUint16(header, uint16(channelCount))
	header = order.AppendUint32(header, sampleRate)
	header = order.AppendUint32(header, uint32(sampleRate*frameSize))
	header = order.AppendUint16(header, uint16(frameSize))
	header = order.AppendUint16(header, 8*bytesPerSample)
	return order.AppendUint32(append(header, "data"...), uint32(dataSize))
}
