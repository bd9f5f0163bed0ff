package apperror

import "net/http"

// Codes of the account and accountdeletion packages.
var (
	WrongCode              = Code{"wrong_code", http.StatusUnauthorized}
	CodeExpired            = Code{"code_expired", http.StatusUnauthorized}
	WrongCredentials       = Code{"wrong_credentials", http.StatusUnauthorized}
	AccountDeletionBlocked = Code{"account_deletion_blocked", http.StatusConflict}
	MailUnavailable        = Code{"mail_unavailable", http.StatusServiceUnavailable}
)
