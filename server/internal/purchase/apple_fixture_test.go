package purchase

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

var (
	testConfig = Config{ApplicationID: "app.thenly", ProductID: "app.thenly.full"}
	// saleTime is so long ago that the test certificates, valid for a year, have expired.
	saleTime   = time.Date(2020, time.March, 1, 12, 0, 0, 0, time.UTC)
	refundTime = saleTime.Add(24 * time.Hour)
)

type testCertificate struct {
	*x509.Certificate
	key *ecdsa.PrivateKey
}

// createCertificate returns a self-signed certificate when issuer is nil.
func createCertificate(t *testing.T, issuer *testCertificate, isCA bool, oids ...asn1.ObjectIdentifier) *testCertificate {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: uuid.NewString()},
		NotBefore:             saleTime.AddDate(0, -1, 0),
		NotAfter:              saleTime.AddDate(1, 0, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	for _, oid := range oids {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: oid, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &testCertificate{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, &key.PublicKey, issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &testCertificate{certificate, key}
}

// appleSigner signs payloads as the App Store does, under a root of its own.
type appleSigner struct {
	leaf, intermediate, root *testCertificate
}

func newAppleSigner(t *testing.T) appleSigner {
	t.Helper()
	root := createCertificate(t, nil, true)
	intermediate := createCertificate(t, root, true, appleIntermediateOID)
	return appleSigner{createCertificate(t, intermediate, false, appleLeafOID), intermediate, root}
}

func (s appleSigner) newStore() *appStore {
	return &appStore{config: testConfig, rootFingerprint: getFingerprint(s.root.Certificate)}
}

func (s appleSigner) signPayload(t *testing.T, claims jwt.MapClaims) string {
	t.Helper()
	var chain []string
	for _, certificate := range []*testCertificate{s.leaf, s.intermediate, s.root} {
		if certificate != nil {
			chain = append(chain, base64.StdEncoding.EncodeToString(certificate.Raw))
		}
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = chain
	signedData, err := token.SignedString(s.leaf.key)
	require.NoError(t, err)
	return signedData
}

func createTransactionClaims(overrides jwt.MapClaims) jwt.MapClaims {
	claims := jwt.MapClaims{
		"transactionId":         "2000000002",
		"originalTransactionId": "2000000001",
		"bundleId":              testConfig.ApplicationID,
		"productId":             testConfig.ProductID,
		"environment":           "Production",
		"signedDate":            saleTime.UnixMilli(),
	}
	maps.Copy(claims, overrides)
	return claims
}

func (s appleSigner) signTransaction(t *testing.T, overrides jwt.MapClaims) string {
	t.Helper()
	return s.signPayload(t, createTransactionClaims(overrides))
}

func (s appleSigner) signNotification(t *testing.T, notificationType string, signingTime time.Time, signedTransaction string) string {
	t.Helper()
	return s.signPayload(t, jwt.MapClaims{
		"notificationType": notificationType,
		"signedDate":       signingTime.UnixMilli(),
		"data":             map[string]any{"signedTransactionInfo": signedTransaction},
	})
}
