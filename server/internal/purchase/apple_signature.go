package purchase

import (
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	// appleRootFingerprint is the SHA-256 of Apple Root CA - G3, which expires in 2039.
	appleRootFingerprint = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
	appleChainLength     = 3
)

// The root also certifies developers' keys. These extensions mark the App Store's own chain.
var (
	appleLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// appleClaims is the part that every signed payload has.
type appleClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (c appleClaims) getSigningTime() time.Time {
	return time.UnixMilli(c.SignedDate)
}

type applePayload interface {
	jwt.Claims
	getSigningTime() time.Time
}

// decodeSignedPayload verifies the JWS signedData and decodes it into payload.
func decodeSignedPayload(signedData, rootFingerprint string, payload applePayload) error {
	_, err := jwt.ParseWithClaims(signedData, payload, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// A transaction stays valid after the certificate that signed it has expired.
		return chain[0].PublicKey, verifyChain(chain, rootFingerprint, payload.getSigningTime())
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
	}
	return nil
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != appleChainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), appleChainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		text, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(text)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyChain(chain []*x509.Certificate, rootFingerprint string, signingTime time.Time) error {
	leaf, intermediate, root := chain[0], chain[1], chain[2]
	if fingerprint := getFingerprint(root); fingerprint != rootFingerprint {
		return fmt.Errorf("root certificate has SHA-256 %s, expected %s", fingerprint, rootFingerprint)
	}
	if !hasExtension(leaf, appleLeafOID) || !hasExtension(intermediate, appleIntermediateOID) {
		return errors.New("certificate chain lacks the App Store's extensions")
	}
	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signingTime,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	verifiedChains, err := leaf.Verify(options)
	if err != nil {
		return err
	}
	if len(verifiedChains[0]) != appleChainLength {
		return errors.New("leaf certificate is not issued by the intermediate")
	}
	return nil
}

func getFingerprint(certificate *x509.Certificate) string {
	digest := sha256.Sum256(certificate.Raw)
	return hex.EncodeToString(digest[:])
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(oid)
	})
}
