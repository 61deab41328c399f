package httpapi_test

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
)

var (
	unexpectedStrings = []string{"\x00", "\xff", "' OR 1=1 --", "-1", "99999999999999999999", strings.Repeat("x", 5000)}
	unexpectedValues  = []any{nil, "", "\x00", strings.Repeat("x", 30_000), -1, 1e30, true, []any{nil}, map[string]any{}}
)

// buildExample returns a value of the type that schema describes.
func buildExample(schema *openapi3.Schema) any {
	switch {
	case len(schema.AllOf) > 0:
		return buildExample(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date":
		return "2026-11-01"
	case schema.Type.Is("string"):
		return strings.Repeat("x", max(1, int(schema.MinLength)))
	case schema.Type.Is("integer"):
		return 1
	case schema.Type.Is("boolean"):
		return true
	case schema.Items != nil:
		return []any{buildExample(schema.Items.Value)}
	}
	object := map[string]any{}
	for name, property := range schema.Properties {
		object[name] = buildExample(property.Value)
	}
	return object
}

type operationFixture struct {
	*openapi3.Operation
	method       string
	pathTemplate string
	parameters   openapi3.Parameters
	user         *apitest.Client
}

// sendRequest uses an example for each required parameter that parameterValues omits.
func (f operationFixture) sendRequest(parameterValues map[string]string, body any) apitest.Response {
	path, query, headers := f.pathTemplate, url.Values{}, map[string]string{}
	for _, reference := range f.parameters {
		parameter := reference.Value
		value, isGiven := parameterValues[parameter.Name]
		if !isGiven && !parameter.Required {
			continue
		}
		if !isGiven {
			value, _ = buildExample(parameter.Schema.Value).(string)
		}
		switch parameter.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, value)
		default:
			headers[parameter.Name] = url.PathEscape(value)
		}
	}
	return f.user.Send(f.method, path+"?"+query.Encode(), body, headers)
}

// runForEachOperation gives each operation a user who passes every authorization check.
func runForEachOperation(t *testing.T, requiresBody bool, runTest func(*testing.T, operationFixture)) {
	t.Parallel()
	contract, err := apitest.LoadContract()
	require.NoError(t, err)
	databaseURL := apitest.CreateDatabase(t)
	for pathTemplate, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if requiresBody && operation.RequestBody == nil {
				continue
			}
			t.Run(operation.OperationID, func(t *testing.T) {
				user := apitest.NewServerOnDatabase(t, databaseURL).CreatePremiumUser()
				user.GrantModeratorRole()
				user.Post("/circle/membership", nil).RequireStatus(http.StatusNoContent)
				runTest(t, operationFixture{operation, method, pathTemplate, slices.Concat(pathItem.Parameters, operation.Parameters), user})
			})
		}
	}
}

func TestEveryOperationRejectsMalformedJSON(t *testing.T) {
	runForEachOperation(t, true, func(_ *testing.T, fixture operationFixture) {
		for _, body := range []string{"", `{"a":`, "[]", `"text"`} {
			fixture.sendRequest(nil, []byte(body)).RequireError(http.StatusBadRequest, "invalid_request")
		}
	})
}

func TestEveryOperationRejectsAnOversizedBody(t *testing.T) {
	runForEachOperation(t, true, func(_ *testing.T, fixture operationFixture) {
		byteCount := 64 << 10
		if fixture.OperationID == "pushRecords" {
			byteCount = 1 << 20
		}
		body := map[string]string{"padding": strings.Repeat("x", byteCount)}
		fixture.sendRequest(nil, body).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
	})
}

func TestNoPropertyValueCausesAnInternalError(t *testing.T) {
	runForEachOperation(t, true, func(t *testing.T, fixture operationFixture) {
		example := buildExample(fixture.RequestBody.Value.Content["application/json"].Schema.Value).(map[string]any)
		for name := range example {
			for _, value := range unexpectedValues {
				body := maps.Clone(example)
				body[name] = value
				require.NotEqual(t, http.StatusInternalServerError, fixture.sendRequest(nil, body).Status, "%s=%.40v", name, value)
			}
		}
	})
}

func TestNoParameterValueCausesAnInternalError(t *testing.T) {
	runForEachOperation(t, false, func(t *testing.T, fixture operationFixture) {
		for _, parameter := range fixture.parameters {
			for _, value := range unexpectedStrings {
				response := fixture.sendRequest(map[string]string{parameter.Value.Name: value}, map[string]any{})
				require.NotEqual(t, http.StatusInternalServerError, response.Status, "%s=%.40q", parameter.Value.Name, value)
			}
		}
	})
}
