package imagestore

import (
	"bytes"
	"context"
	"image"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

const (
	maxUploadMegapixels = 50
	// maxUploadSideLength bounds the resampling weights, whose memory grows with the longer side.
	maxUploadSideLength = 20_000
	maxStoredSideLength = 512
	jpegQuality         = 88
)

var uploadFormats = []string{"jpeg", "png", "webp"}

// ConvertUpload returns upload as an upright image of at most maxStoredSideLength pixels a side,
// without metadata. It is a PNG when it has transparency and a JPEG otherwise. Nothing is stored.
func (s *Service) ConvertUpload(ctx context.Context, upload []byte) (model.Image, error) {
	if err := validateHeader(upload); err != nil {
		return model.Image{}, err
	}
	if err := s.decodeSemaphore.Acquire(ctx, 1); err != nil {
		return model.Image{}, err
	}
	defer s.decodeSemaphore.Release(1)

	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return model.Image{}, apperror.New(apperror.UnsupportedImage, "decode image: %v", err)
	}
	resized := imaging.Fit(decoded, maxStoredSideLength, maxStoredSideLength, imaging.Lanczos)
	format, contentType := imaging.PNG, "image/png"
	if resized.Opaque() {
		format, contentType = imaging.JPEG, "image/jpeg"
	}
	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, resized, format, imaging.JPEGQuality(jpegQuality))
	return model.Image{ID: model.NewID(), ContentType: contentType, Data: encoded.Bytes(), CreatedAt: s.clock.Now()}, err
}

// validateHeader checks the format and dimensions of upload without decoding its pixels.
func validateHeader(upload []byte) error {
	config, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil {
		return apperror.New(apperror.UnsupportedImage, "decode image header: %v", err)
	}
	width, height := config.Width, config.Height
	if !slices.Contains(uploadFormats, format) || min(width, height) == 0 {
		return apperror.New(apperror.UnsupportedImage, "image is a %s of %d by %d pixels", format, width, height)
	}
	if max(width, height) > maxUploadSideLength || width*height > maxUploadMegapixels*1_000_000 {
		return apperror.New(apperror.ImageTooLarge, "image has %d by %d pixels", width, height).
			WithParams(i18n.Params{"Megapixels": maxUploadMegapixels, "SideLength": maxUploadSideLength})
	}
	return nil
}
