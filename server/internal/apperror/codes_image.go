package apperror

import "net/http"

// Codes of the imagestore package.
var (
	UnsupportedImage = Code{"unsupported_image", http.StatusUnsupportedMediaType}
	ImageTooLarge    = Code{"image_too_large", http.StatusRequestEntityTooLarge}
)
