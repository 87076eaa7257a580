package main

import (
	"maps"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/testdb"
	"gotjang/server/internal/account"
	"gotjang/server/internal/database"
)

func runWithEnvironment(t *testing.T, overrides map[string]string, arguments ...string) error {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":     "unused",
		"LISTEN_ADDRESS":   "127.0.0.1:0",
		"SERVER_SECRET":    strings.Repeat("s", 32),
		"GOOGLE_CLIENT_ID": "gotjang.apps.googleusercontent.com",
	}
	maps.Copy(environment, overrides)
	return runCommand(t.Context(), arguments, environment, t.Output())
}

func TestProductionBinaryLinksNoDevPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(output), "gotjang/server/internal/auth")
	assert.NotContains(t, string(output), "gotjang/server/dev")
}

func TestServeRefusesInvalidConfiguration(t *testing.T) {
	for _, testCase := range []struct{ variable, value string }{
		{"SERVER_SECRET", ""},
		{"SERVER_SECRET", strings.Repeat("s", 31)},
		{"GOOGLE_CLIENT_ID", ""},
		{"DATABASE_URL", ""},
		{"LISTEN_ADDRESS", "8080"},
		{"BCRYPT_COST", "4"},
		{"RATE_LIMIT_PER_SECOND", "0"},
	} {
		err := runWithEnvironment(t, map[string]string{testCase.variable: testCase.value}, "serve")

		assert.ErrorContains(t, err, testCase.variable)
	}
}

func TestServeRefusesAnOutdatedSchemaUntilMigrated(t *testing.T) {
	testDatabase := testdb.Create(t)
	environment := map[string]string{"DATABASE_URL": testDatabase.URL}
	_, err := testDatabase.Pool.Exec(t.Context(), `DROP SCHEMA public CASCADE; CREATE SCHEMA public`)
	require.NoError(t, err)

	require.ErrorIs(t, runWithEnvironment(t, environment, "serve"), database.ErrPendingMigrations)
	require.NoError(t, runWithEnvironment(t, environment, "migrate"))

	pool, err := database.OpenMigrated(t.Context(), testDatabase.URL)
	require.NoError(t, err)
	pool.Close()
}

func TestWrongArgumentsPrintTheUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"start"}, {"import-addresses"}, {"serve", "now"}} {
		assert.ErrorIs(t, runWithEnvironment(t, nil, arguments...), errUsage)
	}
}

func TestSetEntitlement(t *testing.T) {
	testDatabase := testdb.Create(t)
	environment := map[string]string{"DATABASE_URL": testDatabase.URL}
	accounts := account.NewStore(testDatabase.Pool)
	session, err := accounts.SignIn(t.Context(), "1234", apiclient.NewDevice("Galaxy"))
	require.NoError(t, err)

	for _, testCase := range []struct {
		accountReference, expiry string
		isPremium                bool
	}{
		{session.AccountID.String(), "2999-01-01", true},
		{"1234", "none", false},
		{"1234", time.Now().Add(time.Hour).Format(time.RFC3339), true},
		{"1234", "2020-01-01", false},
	} {
		require.NoError(t, runWithEnvironment(t, environment, "set-entitlement", testCase.accountReference, testCase.expiry))

		updated, err := accounts.GetSession(t.Context(), session.ID)
		require.NoError(t, err)
		assert.Equal(t, testCase.isPremium, updated.Entitlement.Premium, testCase.expiry)
	}
}

func TestSetEntitlementRefusesAnUnknownAccount(t *testing.T) {
	err := runWithEnvironment(t, map[string]string{"DATABASE_URL": testdb.Create(t).URL}, "set-entitlement", "1234", "none")

	assert.ErrorIs(t, err, account.ErrNotFound)
}

func TestExpiryDateIncludesTheWholeDayInKorea(t *testing.T) {
	expiresAt, err := parseExpiry("2027-02-21")

	require.NoError(t, err)
	assert.Equal(t, "2027-02-21T23:59:59+09:00", expiresAt.Format(time.RFC3339))
}

func TestAmbiguousExpiryIsRefused(t *testing.T) {
	_, err := parseExpiry("02/03/2027")

	assert.ErrorContains(t, err, "expected YYYY-MM-DD")
}
