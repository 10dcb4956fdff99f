package app

import (
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/netip"
	"slices"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"buvard/server/internal/apierror"
	"buvard/server/internal/config"
	"buvard/server/internal/edit"
)

const preflightLifetime = 2 * time.Hour

func newRouter(settings config.Config, extraHeaders map[string]string) *echo.Echo {
	router := echo.New()
	router.HTTPErrorHandler = apierror.HandleError
	router.IPExtractor = newIPExtractor(settings.TrustedProxies)
	router.Use(logRequests, setResponseHeaders(extraHeaders))
	if len(settings.CORSOrigins) > 0 {
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
			AllowOrigins:  settings.CORSOrigins,
			AllowHeaders:  []string{echo.HeaderAuthorization, echo.HeaderContentType, edit.HeaderEditID, edit.HeaderEditedAt},
			ExposeHeaders: append(slices.Sorted(maps.Keys(extraHeaders)), echo.HeaderRetryAfter),
			MaxAge:        int(preflightLifetime.Seconds()),
		}))
	}
	router.Use(middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll: true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %w\n%s", err, stack)
		},
	}))
	return router
}

// newIPExtractor believes X-Forwarded-For only as far as it was written by trustedProxies.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// logRequests logs the route pattern, never the URL or the address, which may identify a child.
func logRequests(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		start := time.Now()
		if err := next(c); err != nil {
			c.Error(err)
		}
		slog.Info("request", "method", c.Request().Method, "route", c.Path(),
			"status", c.Response().Status, "duration_ms", time.Since(start).Milliseconds())
		return nil
	}
}

func setResponseHeaders(extraHeaders map[string]string) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			header := c.Response().Header()
			header.Set(echo.HeaderXContentTypeOptions, "nosniff")
			header.Set(echo.HeaderCacheControl, "no-store")
			for name, value := range extraHeaders {
				header.Set(name, value)
			}
			return next(c)
		}
	}
}
