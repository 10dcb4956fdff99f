package config

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseWith(name, value string) (Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres://localhost/buvard", "JWT_SECRET": strings.Repeat("s", 32), "MEDIA_DIRECTORY": "media"}
	environment[name] = value
	return Parse(environment)
}

func TestBadSettingIsRefusedByName(t *testing.T) {
	for _, setting := range [][2]string{
		{"DATABASE_URL", ""}, {"MEDIA_DIRECTORY", ""}, {"JWT_SECRET", ""}, {"JWT_SECRET", "short"},
		{"BCRYPT_COST", "2"}, {"SCAN_CONCURRENCY", "0"}, {"JOB_TIMEOUT", "0s"},
	} {
		_, err := parseWith(setting[0], setting[1])
		assert.ErrorContains(t, err, setting[0])
	}
}

func TestTrustedProxiesAreAListOfRanges(t *testing.T) {
	config, err := parseWith("TRUSTED_PROXIES", "192.0.2.0/24,2001:db8::/32")

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24"), netip.MustParsePrefix("2001:db8::/32")}, config.TrustedProxies)
}

func TestNoOutsideServiceIsConfiguredByDefault(t *testing.T) {
	config, err := parseWith("LOG_LEVEL", "warn")

	require.NoError(t, err)
	assert.Empty(t, config.SMTP.Host)
	assert.Empty(t, config.LLM.BaseURL)
}
