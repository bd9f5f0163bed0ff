// Package config reads the production configuration from environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"enedra/server/internal/mail"
)

const minJWTSecretLength = 32

// Config is the configuration of the production server.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	HTTPAddress    string   `env:"HTTP_ADDRESS,notEmpty"`
	WeatherAPIURL  string   `env:"WEATHER_API_URL"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	SMTP           mail.SMTPConfig
}

// Parse reads environment, in the format of os.Environ. Its error names each invalid variable.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	if length := len(config.JWTSecret); length < minJWTSecretLength {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", length, minJWTSecretLength)
	}
	return config, nil
}
