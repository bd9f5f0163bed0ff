package test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"enedra/server/api"
	"enedra/server/internal/apperror"
)

var getSpecRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(gorillamux.NewRouter(lo.Must(api.LoadSpec())))
})

// T is the part of *testing.T that *rapid.T also implements.
type T interface {
	require.TestingT
	Helper()
	Context() context.Context
}

// Client sends requests as one user and validates every JSON response against openapi.yaml.
type Client struct {
	api.Session
	// Language is sent as Accept-Language.
	Language   string
	baseURL    string
	httpClient *http.Client
}

// Response is a completely read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// NewClient returns a Client without a session for the server at baseURL.
func NewClient(baseURL string, httpClient *http.Client) *Client {
	return &Client{baseURL: baseURL, httpClient: httpClient}
}

// WithSession returns a copy of c that sends the token of session.
func (c *Client) WithSession(session api.Session) *Client {
	client := *c
	client.Session = session
	return &client
}

// Get sends a GET request.
func (c *Client) Get(t T, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodGet, path, nil)
}

// Post sends a POST request. A nil body is omitted.
func (c *Client) Post(t T, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t T, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t T, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t T, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON sends body encoded as JSON. A nil body is omitted.
func (c *Client) SendJSON(t T, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.SendBytes(t, method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(t, err)
	return c.SendBytes(t, method, path, "application/json", encodedBody)
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(t T, method, path, contentType string, body []byte) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Accept-Language", c.Language)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.httpClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())
	response := Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
	validateResponse(t, request, response)
	return response
}

// Decode requires response to have expectedStatus and returns its JSON body.
func Decode[Body any](t T, response Response, expectedStatus int) Body {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus requires response to have expectedStatus.
func RequireStatus(t T, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, "response body: %s", response.Body)
}

// RequireError requires response to be an error with expectedCode and returns it.
func RequireError(t T, response Response, expectedCode apperror.Code) api.Error {
	t.Helper()
	body := Decode[api.Error](t, response, expectedCode.HTTPStatus)
	require.Equal(t, expectedCode.Name, body.Code)
	return body
}

// RequireFieldError requires response to refuse expectedField first and returns its message.
func RequireFieldError(t T, response Response, expectedField string) string {
	t.Helper()
	fieldErrors := lo.FromPtr(RequireError(t, response, apperror.InvalidInput).FieldErrors)
	require.NotEmpty(t, fieldErrors, "response body: %s", response.Body)
	require.Equal(t, expectedField, fieldErrors[0].Field)
	return fieldErrors[0].Message
}

func validateResponse(t T, request *http.Request, response Response) {
	t.Helper()
	route, pathParams, err := getSpecRouter().FindRoute(request)
	if err != nil {
		require.GreaterOrEqual(t, response.StatusCode, http.StatusBadRequest, "%s is not in openapi.yaml", request.URL.Path)
		return
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}))
}
