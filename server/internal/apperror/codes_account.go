package apperror

import "net/http"

// Codes of the account package.
var (
	WrongCode        = Code{"wrong_code", http.StatusUnauthorized}
	CodeExpired      = Code{"code_expired", http.StatusUnauthorized}
	WrongCredentials = Code{"wrong_credentials", http.StatusUnauthorized}
	MailUnavailable  = Code{"mail_unavailable", http.StatusServiceUnavailable}
)
