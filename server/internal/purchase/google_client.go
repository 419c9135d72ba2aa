package purchase

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"
)

const (
	googleAPIURL = "https://androidpublisher.googleapis.com"
	googleScope  = "https://www.googleapis.com/auth/androidpublisher"
	// googleTimeout lets a verification and its acknowledgement fit in the app's 15-second timeout.
	googleTimeout = 6 * time.Second
)

// googleStatusError is a response of the API whose status is not a success.
type googleStatusError struct {
	status  int
	message string
}

func (e *googleStatusError) Error() string {
	return fmt.Sprintf("Google Play answered %d: %s", e.status, e.message)
}

// googleClient sends requests as a service account.
type googleClient struct {
	httpClient *http.Client
	baseURL    string
}

func newGoogleClient(serviceAccountJSON, baseURL string) (*googleClient, error) {
	var account struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal([]byte(serviceAccountJSON), &account); err != nil {
		return nil, err
	}
	if account.ClientEmail == "" || account.TokenURI == "" {
		return nil, errors.New("client_email or token_uri is missing")
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(account.PrivateKey)); err != nil {
		return nil, fmt.Errorf("private_key: %w", err)
	}
	credentials := oauth2jwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURI,
		Scopes:       []string{googleScope},
	}
	// Token requests use this context's client, and ignore the context of the API request.
	tokenContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: googleTimeout})
	httpClient := credentials.Client(tokenContext)
	httpClient.Timeout = googleTimeout
	return &googleClient{httpClient: httpClient, baseURL: baseURL}, nil
}

// sendRequest decodes the response into result unless that is nil.
func (c *googleClient) sendRequest(ctx context.Context, method, path string, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, http.NoBody)
	if err != nil {
		return err
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		// The URL contains the purchase token, which must stay out of the log.
		if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
			return urlError.Err
		}
		return err
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode >= http.StatusMultipleChoices {
		return &googleStatusError{status: response.StatusCode, message: readGoogleErrorMessage(response.Body)}
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}

func readGoogleErrorMessage(body io.Reader) string {
	var failure struct {
		Error struct{ Message string }
	}
	if err := json.NewDecoder(body).Decode(&failure); err != nil {
		return "no JSON body"
	}
	return failure.Error.Message
}
