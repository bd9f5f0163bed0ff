package test

import (
	"crypto/rand"
	"net/http"
	"strings"

	"enedra/server/api"
)

// SignUp creates an account with a random email and returns its client.
func (s *Server) SignUp(t T) *Client {
	t.Helper()
	suffix := rand.Text()[:8]
	return s.SignUpAs(t, "player-"+strings.ToLower(suffix)+"@example.com", "Player "+suffix)
}

// SignUpAs signs email in and sets its displayName.
func (s *Server) SignUpAs(t T, email, displayName string) *Client {
	t.Helper()
	client := s.SignIn(t, email)
	client.User = Decode[api.User](t, client.Patch(t, "/me", api.UserUpdate{DisplayName: &displayName}), http.StatusOK)
	return client
}

// SignIn starts a session for email with an emailed code.
func (s *Server) SignIn(t T, email string) *Client {
	t.Helper()
	response := s.VerifyCode(t, email, s.RequestCode(t, email))
	return s.Anonymous.WithSession(Decode[api.Session](t, response, http.StatusOK))
}

// RequestCode requests a sign-in code for email and returns it.
func (s *Server) RequestCode(t T, email string) string {
	t.Helper()
	RequireStatus(t, s.Anonymous.Post(t, "/auth/code/request", api.CodeRequest{Email: email}), http.StatusNoContent)
	return s.Mail.GetSignInCode(email)
}

// VerifyCode submits code for email.
func (s *Server) VerifyCode(t T, email, code string) Response {
	t.Helper()
	return s.Anonymous.Post(t, "/auth/code/verify", api.CodeCredentials{Email: email, Code: code})
}
