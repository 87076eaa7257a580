package server_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/testdb"
	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
	"gotjang/server/internal/auth"
	"gotjang/server/internal/socket"
)

func getEntitlement(t *testing.T, phone apiclient.Phone) (entitlement api.Entitlement, err error) {
	t.Helper()
	err = phone.Call(t.Context(), http.MethodGet, "/entitlement", nil, &entitlement)
	return entitlement, err
}

func requireSignedOut(t *testing.T, phone apiclient.Phone) {
	t.Helper()
	_, err := getEntitlement(t, phone)
	requireRefusal(t, err, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func signToken(t *testing.T, secret string, phone apiclient.Phone, issuedAt time.Time) string {
	t.Helper()
	var sessionID uuid.UUID
	require.NoError(t, sharedDatabase.Pool.QueryRow(t.Context(),
		`SELECT session_id FROM devices WHERE client_id = $1`, phone.Device.ID).Scan(&sessionID))
	keys, err := auth.DeriveKeys(secret)
	require.NoError(t, err)
	token, err := auth.NewTokenSigner(keys.SessionToken).SignToken(phone.AccountID, sessionID, issuedAt)
	require.NoError(t, err)
	return token
}

func TestOneSubjectHasOneAccount(t *testing.T) {
	server := startInstance(t)
	first, second := signInTwoPhones(t, server.Client)

	assert.Equal(t, first.AccountID, second.AccountID)
	assert.NotEqual(t, first.AccountID, signIn(t, server.Client, createPremiumSubject()).AccountID)
}

func TestSignInRefusesInvalidIDToken(t *testing.T) {
	request := api.SignInRequest{IDToken: "forged", Device: apiclient.NewDevice("Galaxy")}
	err := startInstance(t).Call(t.Context(), http.MethodPost, "/auth/google", request, nil)

	requireRefusal(t, err, http.StatusUnauthorized, api.ErrorCodeInvalidIDToken)
}

func TestEverySecuredRouteRefusesInvalidTokens(t *testing.T) {
	server := startInstance(t)
	phone, signedOutPhone := signInTwoPhones(t, server.Client)
	callDelete(t, signedOutPhone, "/auth/session")
	tokens := map[string]string{
		"missing": "",
		"forged":  signToken(t, "another secret", phone, time.Now()),
		"expired": signToken(t, serverSecret, phone, time.Now().Add(-auth.TokenLifetime-time.Minute)),
		"revoked": signedOutPhone.Token,
	}
	bodies := map[string]any{"JoinPairing": api.JoinRequest{Code: "123456"}, "PushJob": createJob()}
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for tokenKind, token := range tokens {
		phone.Token = token
		for path, pathItem := range spec.Paths.Map() {
			for method, operation := range pathItem.Operations() {
				if operation.Security != nil {
					continue
				}
				t.Run(tokenKind+" "+operation.OperationID, func(t *testing.T) {
					path := strings.Replace(path, "{id}", uuid.NewString(), 1)
					err := phone.Call(t.Context(), method, path, bodies[operation.OperationID], nil)
					requireRefusal(t, err, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
				})
			}
		}
		t.Run(tokenKind+" socket", func(t *testing.T) {
			refusedSocket, err := phone.OpenSocket(t.Context())
			require.NoError(t, err)
			requireCloseCode(t, refusedSocket, socket.CloseUnauthorized)
		})
	}
}

func TestRenewalIssuesALaterTokenAndKeepsTheOldOne(t *testing.T) {
	phone := signIn(t, startInstance(t).Client, createPremiumSubject())
	phone.Token = signToken(t, serverSecret, phone, time.Now().Add(-auth.TokenLifetime+time.Hour))

	var renewed api.Session
	require.NoError(t, phone.Call(t.Context(), http.MethodPost, "/auth/session", nil, &renewed))

	keys, err := auth.DeriveKeys(serverSecret)
	require.NoError(t, err)
	claims, err := auth.NewTokenSigner(keys.SessionToken).VerifyToken(renewed.Token)
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(auth.TokenLifetime), claims.ExpiresAt.Time, time.Minute)
	_, err = getEntitlement(t, phone)
	assert.NoError(t, err)
}

func TestSignOutClosesTheSocketOnAnotherInstanceAndUnpairs(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	navigationSocket := openSocket(t, navigation.UseInstance(startInstance(t).BaseURL))

	callDelete(t, navigation, "/auth/session")

	requireCloseCode(t, navigationSocket, socket.CloseUnauthorized)
	assert.Nil(t, getPartner(t, delivery))
}

func TestAccountDeletionRevokesEveryDeviceAndLeavesNoRow(t *testing.T) {
	database := testdb.Create(t)
	delivery, navigation := createPairedPhones(t, startInstance(t, useDatabase(database)).Client)
	navigationSocket := openSocket(t, navigation)
	require.NoError(t, navigation.AcknowledgeJob(t.Context(), pushJob(t, delivery).ID))
	pushJob(t, delivery)
	createCode(t, delivery)

	callDelete(t, delivery, "/account")

	requireCloseCode(t, navigationSocket, socket.CloseUnauthorized)
	requireSignedOut(t, navigation)
	for _, table := range []string{
		"accounts", "devices", "pairings", "pairing_codes", "relay_jobs", "relay_receipts", "socket_leases",
	} {
		assert.Zero(t, countRows(t, database, table), table)
	}
}

func TestSigningInAgainRevokesTheOldTokenAndKeepsPendingJobs(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	oldSocket := openSocket(t, navigation)
	job := pushJob(t, delivery)

	signedInAgain, err := navigation.SignIn(t.Context(), navigation.Subject, navigation.Device)
	require.NoError(t, err)

	requireSignedOut(t, navigation)
	requireCloseCode(t, oldSocket, socket.CloseUnauthorized)
	assert.Equal(t, []uuid.UUID{job.ID}, listJobIDs(t, signedInAgain, 0))
}

func TestSigningInWithANewKeyUnpairs(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	navigation.Device.PublicKey = apiclient.NewDevice("").PublicKey

	_, err := navigation.SignIn(t.Context(), navigation.Subject, navigation.Device)

	require.NoError(t, err)
	assert.Nil(t, getPartner(t, delivery))
}

func TestDeviceLimitSignsOutTheOldestUnpairedDevice(t *testing.T) {
	server := startInstance(t)
	delivery, _ := createPairedPhones(t, server.Client)
	oldestUnpaired := signIn(t, server.Client, delivery.Subject)

	for range account.MaxDeviceCount - 2 {
		signIn(t, server.Client, delivery.Subject)
	}

	requireSignedOut(t, oldestUnpaired)
	assert.NotNil(t, getPartner(t, delivery))
	assert.Equal(t, account.MaxDeviceCount, countRows(t, sharedDatabase, "devices WHERE account_id = $1", delivery.AccountID))
}

func TestFreeAccountHasNoEntitlement(t *testing.T) {
	entitlement, err := getEntitlement(t, signIn(t, startInstance(t).Client, "free-"+rand.Text()))

	require.NoError(t, err)
	assert.Equal(t, api.Entitlement{}, entitlement)
}

func TestLapsedEntitlementKeepsItsExpiry(t *testing.T) {
	phone := signIn(t, startInstance(t).Client, createPremiumSubject())
	expirePremium(t, phone)

	entitlement, err := getEntitlement(t, phone)

	require.NoError(t, err)
	assert.False(t, entitlement.Premium)
	assert.WithinDuration(t, time.Now().Add(-time.Hour), *entitlement.ExpiresAt, time.Minute)
}

func TestPairingAndRelayRequirePremium(t *testing.T) {
	server := startInstance(t)
	lapsedPhone, _ := createPairedPhones(t, server.Client)
	expirePremium(t, lapsedPhone)

	for _, phone := range []apiclient.Phone{lapsedPhone, signIn(t, server.Client, "free-"+rand.Text())} {
		_, codeErr := phone.CreateCode(t.Context())
		_, joinErr := phone.Join(t.Context(), "123456")
		_, pushErr := phone.PushJob(t.Context(), createJob())
		_, listErr := phone.ListJobs(t.Context(), 0)
		for _, err := range []error{codeErr, joinErr, pushErr, listErr} {
			requireRefusal(t, err, http.StatusPaymentRequired, api.ErrorCodePremiumRequired)
		}
	}
}

func TestUnpairingNeedsNoPremium(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	expirePremium(t, delivery)

	callDelete(t, delivery, "/pairing")

	assert.Nil(t, getPartner(t, navigation))
}
