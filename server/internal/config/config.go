// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minJWTSecretBytes = 32

// Config holds every setting of the server. docs/deployment.md describes each one.
type Config struct {
	Database       Database
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	MediaDirectory string         `env:"MEDIA_DIRECTORY,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string       `env:"CORS_ORIGINS"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	BcryptCost     int            `env:"BCRYPT_COST" envDefault:"10"`
	// RateLimitMultiplier multiplies every rate limit.
	RateLimitMultiplier int `env:"RATE_LIMIT_MULTIPLIER" envDefault:"1"`
	// ScanConcurrency is how many photos one replica reads at once.
	ScanConcurrency int `env:"SCAN_CONCURRENCY" envDefault:"2"`
	Jobs            Jobs
	SMTP            SMTP `envPrefix:"SMTP_"`
	LLM             LLM  `envPrefix:"LLM_"`
}

// Database locates PostgreSQL.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Jobs configures background work.
type Jobs struct {
	// Timeout bounds one attempt. The job of a killed replica is retried once it has elapsed.
	Timeout               time.Duration `env:"JOB_TIMEOUT" envDefault:"10m"`
	GenerationConcurrency int           `env:"GENERATION_CONCURRENCY" envDefault:"2"`
	CronEnabled           bool          `env:"CRON_ENABLED" envDefault:"true"`
}

// SMTP locates the operator's mail server. Mail is disabled when Host is empty.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// LLM locates the operator's OpenAI-compatible model server. It is unused when BaseURL is empty.
type LLM struct {
	BaseURL string        `env:"BASE_URL"`
	APIKey  string        `env:"API_KEY"`
	Model   string        `env:"MODEL"`
	Timeout time.Duration `env:"TIMEOUT" envDefault:"2m"`
}

// Parse reads and checks the settings in environment, such as env.ToMap(os.Environ()).
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

// LoadDatabase reads only the database settings of the process's environment.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

func (config Config) validate() error {
	switch {
	case len(config.JWTSecret) < minJWTSecretBytes:
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	case config.BcryptCost < bcrypt.MinCost || config.BcryptCost > bcrypt.MaxCost:
		return fmt.Errorf("BCRYPT_COST is %d, expected %d to %d", config.BcryptCost, bcrypt.MinCost, bcrypt.MaxCost)
	case min(config.RateLimitMultiplier, config.ScanConcurrency, config.Jobs.GenerationConcurrency, config.Database.MaxConnections) < 1:
		return errors.New("RATE_LIMIT_MULTIPLIER, SCAN_CONCURRENCY, GENERATION_CONCURRENCY and DATABASE_MAX_CONNECTIONS must be at least 1")
	case config.Jobs.Timeout <= 0:
		return fmt.Errorf("JOB_TIMEOUT is %s, expected a positive duration", config.Jobs.Timeout)
	default:
		return nil
	}
}
