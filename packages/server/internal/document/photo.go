package document

import (
	"bytes"
	"image"
	_ "image/jpeg" // The accepted formats register themselves with image.DecodeConfig.
	_ "image/png"
	"net/http"

	"porteira/server/internal/apierror"
)

// MaxPhotoBytes is the size limit of a photo.
const MaxPhotoBytes = 10 << 20

const maxPixelCount = 50_000_000

// Refusals of a photo.
var (
	ErrPhotoInvalid       = apierror.Define(http.StatusUnprocessableEntity, "photo_invalid")
	ErrPhotoTooLarge      = apierror.Define(http.StatusRequestEntityTooLarge, "photo_too_large")
	ErrPhotoTooManyPixels = apierror.Define(http.StatusUnprocessableEntity, "photo_too_many_pixels")
)

// ValidatePhoto accepts a JPEG or PNG within the limits. It decodes only the header, since the
// pixels of a small file can need hundreds of megabytes.
func ValidatePhoto(content []byte) error {
	if len(content) > MaxPhotoBytes {
		return ErrPhotoTooLarge
	}
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(config.Width) * int64(config.Height)
	if err != nil || (format != "jpeg" && format != "png") || pixelCount == 0 {
		return ErrPhotoInvalid
	}
	if pixelCount > maxPixelCount {
		return ErrPhotoTooManyPixels
	}
	return nil
}
