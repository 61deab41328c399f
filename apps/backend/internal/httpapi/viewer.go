package httpapi

import (
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"tidelle/backend/internal/share"
)

var (
	//go:embed templates/viewer.gohtml
	viewerHTML string
	//go:embed templates/colors.css
	viewerColorsCSS string
	//go:embed templates/viewer.css
	viewerCSS string
	//go:embed templates/fonts/PlusJakartaSans-500.woff2
	viewerMediumFont []byte
	//go:embed templates/fonts/PlusJakartaSans-800.woff2
	viewerBoldFont []byte
)

var viewerStylesheet = buildFontFace(500, viewerMediumFont) + buildFontFace(800, viewerBoldFont) + viewerColorsCSS + viewerCSS

var viewerSecurityPolicy = buildSecurityPolicy(viewerStylesheet)

var viewerTemplates = template.Must(template.New("viewer").Funcs(template.FuncMap{
	"getStylesheet":    func() template.CSS { return template.CSS(viewerStylesheet) },
	"formatDate":       formatDate,
	"countDaysBetween": countDaysBetween,
}).Parse(viewerHTML))

func (s *Server) serveViewerPage(c *gin.Context) {
	summary, err := s.Shares.GetSummary(c.Request.Context(), c.Param("token"))
	status, templateName := http.StatusOK, "summary"
	switch {
	case errors.Is(err, share.ErrLinkExpired):
		status, templateName = http.StatusGone, "expired"
	case err != nil:
		_ = c.Error(err)
		status, templateName = http.StatusInternalServerError, "failure"
	case summary == nil:
		templateName = "noPrediction"
	}
	c.Header("Content-Security-Policy", viewerSecurityPolicy)
	c.Header("X-Robots-Tag", "noindex, nofollow")
	c.Render(status, render.HTML{Template: viewerTemplates, Name: templateName, Data: summary})
}

// buildFontFace inlines font, so that the page needs no second request.
func buildFontFace(weight int, font []byte) string {
	return fmt.Sprintf("@font-face{font-family:'Plus Jakarta Sans';font-weight:%d;src:url(data:font/woff2;base64,%s)}\n",
		weight, base64.StdEncoding.EncodeToString(font))
}

func buildSecurityPolicy(stylesheet string) string {
	digest := sha256.Sum256([]byte(stylesheet))
	return "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) + "'; " +
		"font-src data:; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
}

func formatDate(date, layout string) (string, error) {
	midnight, err := time.Parse(time.DateOnly, date)
	return midnight.Format(layout), err
}

func countDaysBetween(startDate, endDate string) (int, error) {
	start, startErr := time.Parse(time.DateOnly, startDate)
	end, endErr := time.Parse(time.DateOnly, endDate)
	return int(end.Sub(start) / (24 * time.Hour)), errors.Join(startErr, endErr)
}
