package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"gotjang/server/internal/api"
)

// routeTable holds the OpenAPI operations by the result of getRouteName.
type routeTable map[string]*routers.Route

var validationOptions = &openapi3filter.Options{
	// checkRequest has already verified the token.
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
	SkipSettingDefaults: true,
}

func loadRouteTable() (routeTable, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	routes := make(routeTable)
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
}

// requiresSession reports false only for an operation that opts out with "security: []".
func requiresSession(route *routers.Route) bool {
	security := route.Operation.Security
	return security == nil || len(*security) > 0
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: route, Options: validationOptions,
	})
	if err != nil {
		return newValidationError(err)
	}
	return nil
}

func decodeBody[Body any](c *gin.Context) (Body, error) {
	var body Body
	if err := c.ShouldBindJSON(&body); err != nil {
		return body, newValidationError(err)
	}
	return body, nil
}

// newValidationError names the field and the rule. The message of err can quote the value.
func newValidationError(err error) *apiError {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	message := "the request is not application/json, or has a malformed body, ID or parameter"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		message = fmt.Sprintf("the value at %q violates the schema rule %q",
			"/"+strings.Join(schemaError.JSONPointer(), "/"), schemaError.SchemaField)
	}
	return newAPIError(http.StatusBadRequest, api.ErrorCodeInvalidRequest, message)
}
