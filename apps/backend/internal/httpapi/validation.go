package httpapi

import (
	"net/url"
	"reflect"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"
)

// configureGin sets Gin's process-wide mode and validator.
var configureGin = sync.OnceValue(func() error {
	gin.SetMode(gin.ReleaseMode)
	validate := binding.Validator.Engine().(*validator.Validate)
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	return validate.RegisterValidation("text", func(field validator.FieldLevel) bool {
		return isStorableText(field.Field().String())
	})
})

// isStorableText reports whether PostgreSQL accepts value in a text or jsonb column.
func isStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

func validateURL(c *gin.Context) {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !isStorableText(query) || !isStorableText(c.Request.URL.Path) {
		writeError(c, errInvalidParameter)
	}
}
