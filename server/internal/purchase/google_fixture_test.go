package purchase

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const (
	mockAccessToken   = "access-token"
	mockPurchasesPath = "/androidpublisher/v3/applications/app.thenly/purchases"
	mockTokenPath     = mockPurchasesPath + "/products/app.thenly.full/tokens/{token}"
)

type jsonObject = map[string]any

var getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// googleMock serves Google's token endpoint and the three methods of the Play Developer API in use.
// Tests change its fields only between requests.
type googleMock struct {
	server       *httptest.Server
	store        *googlePlay
	key          *rsa.PrivateKey
	purchases    map[string]jsonObject
	voidedTokens []string
	// statusByMethod makes the API answer every request of an HTTP method with that error status.
	statusByMethod map[string]int
}

func startGoogleMock(t *testing.T) *googleMock {
	t.Helper()
	key, err := getServiceAccountKey()
	require.NoError(t, err)
	mock := &googleMock{key: key, purchases: map[string]jsonObject{}, statusByMethod: map[string]int{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", mock.issueToken)
	mux.HandleFunc("GET "+mockTokenPath, mock.serveAPI(mock.getPurchase))
	mux.HandleFunc("POST "+mockTokenPath, mock.serveAPI(mock.acknowledgePurchase))
	mux.HandleFunc("GET "+mockPurchasesPath+"/voidedpurchases", mock.serveAPI(mock.listVoidedPurchases))
	mock.server = httptest.NewServer(mux)
	t.Cleanup(mock.server.Close)

	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	serviceAccount, err := json.Marshal(jsonObject{
		"client_email": "purchases@thenly.example",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})),
		"token_uri":    mock.server.URL + "/token",
	})
	require.NoError(t, err)
	cfg := testConfig
	cfg.GoogleServiceAccount = string(serviceAccount)
	mock.store, err = newGooglePlay(cfg, mock.server.URL)
	require.NoError(t, err)
	return mock
}

// addPurchase returns the token of a new paid, unacknowledged purchase.
func (m *googleMock) addPurchase(overrides jsonObject) string {
	token := "token.AO-J1_" + rand.Text()
	m.purchases[token] = jsonObject{
		"purchaseState":        0,
		"acknowledgementState": 0,
		"purchaseTimeMillis":   strconv.FormatInt(saleTime.UnixMilli(), 10),
	}
	maps.Copy(m.purchases[token], overrides)
	return token
}

func (m *googleMock) isAcknowledged(token string) bool {
	return m.purchases[token]["acknowledgementState"] == 1
}

func writeJSON(w http.ResponseWriter, status int, body jsonObject) {
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}

func (m *googleMock) issueToken(w http.ResponseWriter, r *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return &m.key.PublicKey, nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		writeJSON(w, http.StatusBadRequest, jsonObject{"error": "invalid_grant"})
		return
	}
	writeJSON(w, http.StatusOK, jsonObject{"access_token": mockAccessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (m *googleMock) serveAPI(handle func(*http.Request) (int, jsonObject)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("Authorization") != "Bearer "+mockAccessToken {
			writeJSON(w, http.StatusUnauthorized, nil)
		} else if status, isFailing := m.statusByMethod[r.Method]; isFailing {
			writeJSON(w, status, jsonObject{"error": jsonObject{"message": http.StatusText(status)}})
		} else {
			status, body := handle(r)
			writeJSON(w, status, body)
		}
	}
}

func (m *googleMock) getPurchase(r *http.Request) (int, jsonObject) {
	purchase, isKnown := m.purchases[r.PathValue("token")]
	if !isKnown {
		return http.StatusBadRequest, jsonObject{"error": jsonObject{"message": "Invalid Value"}}
	}
	return http.StatusOK, purchase
}

func (m *googleMock) acknowledgePurchase(r *http.Request) (int, jsonObject) {
	token, hasSuffix := strings.CutSuffix(r.PathValue("token"), ":acknowledge")
	if !hasSuffix || m.purchases[token] == nil || m.isAcknowledged(token) {
		return http.StatusBadRequest, nil
	}
	m.purchases[token]["acknowledgementState"] = 1
	return http.StatusNoContent, nil
}

// listVoidedPurchases returns one purchase a page.
func (m *googleMock) listVoidedPurchases(r *http.Request) (int, jsonObject) {
	index, _ := strconv.Atoi(r.FormValue("token"))
	page := jsonObject{}
	if index < len(m.voidedTokens) {
		voidedTime := strconv.FormatInt(refundTime.UnixMilli(), 10)
		page["voidedPurchases"] = []jsonObject{{"purchaseToken": m.voidedTokens[index], "voidedTimeMillis": voidedTime}}
	}
	if index+1 < len(m.voidedTokens) {
		page["tokenPagination"] = jsonObject{"nextPageToken": strconv.Itoa(index + 1)}
	}
	return http.StatusOK, page
}
