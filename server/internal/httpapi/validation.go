package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
)

// validatedBodyKey is the Locals key from which the generated handlers bind the request body.
const validatedBodyKey = "x-oapi-codegen-validated-body"

const emailPattern = `^[a-z0-9_%+'-]+(\.[a-z0-9_%+'-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]+$`

func init() {
	openapi3.DefineStringFormatValidator("email", openapi3.NewRegexpFormatValidator(emailPattern))
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err == nil && (parsed.Year() < 2000 || parsed.Year() > 2099) {
			return fmt.Errorf("year %d is outside 2000 to 2099", parsed.Year())
		}
		return err
	})
}

func validateParameters(request *http.Request, route *routers.Route, pathParams map[string]string) error {
	query := request.URL.Query()
	for name, values := range query {
		if len(values) > 1 {
			return apperror.NewFieldError(name, "duplicate", nil)
		}
		if !isStorableText(values[0]) {
			return apperror.NewFieldError(name, "control_character", nil)
		}
	}
	input := &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, QueryParams: query, Route: route}
	for _, parameters := range []openapi3.Parameters{route.PathItem.Parameters, route.Operation.Parameters} {
		for _, parameter := range parameters {
			if err := openapi3filter.ValidateParameter(request.Context(), input, parameter.Value); err != nil {
				return convertValidationError(err, parameter.Value.Name)
			}
		}
	}
	return nil
}

func validateJSONBody(c fiber.Ctx, operation *openapi3.Operation) error {
	if operation.RequestBody == nil {
		return nil
	}
	mediaType, isJSON := operation.RequestBody.Value.Content[fiber.MIMEApplicationJSON]
	if !isJSON {
		return nil
	}
	if len(c.BodyRaw()) > maxJSONBodyBytes {
		return newBodyTooLargeError(maxJSONBodyBytes)
	}
	var body any
	if err := json.Unmarshal(c.BodyRaw(), &body); err != nil {
		return apperror.New(apperror.InvalidInput, "request body is not JSON: %v", err)
	}
	body, err := normalizeJSON(body, nil)
	if err != nil {
		return err
	}
	if err := mediaType.Schema.Value.VisitJSON(body, openapi3.VisitAsRequest()); err != nil {
		return convertValidationError(err, "")
	}
	c.Locals(validatedBodyKey, body)
	return nil
}

// convertValidationError converts an error of kin-openapi about parameterName, or about the body
// when parameterName is empty. The text of err is dropped, because it quotes the value.
func convertValidationError(err error, parameterName string) error {
	var path []string
	if parameterName != "" {
		path = []string{parameterName}
	}
	reason, params := "invalid", i18n.Params(nil)
	// An error inside allOf is nested in Origin, with a path relative to the outer error.
	for schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok; {
		path = append(path, schemaError.JSONPointer()...)
		reason, params = describeSchemaError(schemaError)
		schemaError, ok = errors.AsType[*openapi3.SchemaError](schemaError.Origin)
	}
	return apperror.NewFieldError(strings.Join(path, "."), reason, params)
}

func describeSchemaError(err *openapi3.SchemaError) (reason string, params i18n.Params) {
	schema, keyword := err.Schema, err.SchemaField
	switch {
	case keyword == "required", keyword == "minLength" && schema.MinLength == 1:
		return "required", nil
	case keyword == "minLength":
		return "too_short", i18n.Params{"Limit": schema.MinLength}
	case keyword == "maxLength":
		return "too_long", i18n.Params{"Limit": *schema.MaxLength}
	case keyword == "minimum":
		return "too_small", i18n.Params{"Limit": *schema.Min}
	case keyword == "maximum":
		return "too_large", i18n.Params{"Limit": *schema.Max}
	case keyword == "minItems":
		return "too_few", i18n.Params{"Limit": schema.MinItems}
	case keyword == "maxItems":
		return "too_many", i18n.Params{"Limit": *schema.MaxItems}
	case keyword == "uniqueItems":
		return "duplicate", nil
	case keyword == "format" && schema.Format == "email":
		return "email", nil
	case keyword == "format" && strings.HasPrefix(schema.Format, "date"):
		return "date", nil
	default:
		return "invalid", nil
	}
}
