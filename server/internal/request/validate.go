package request

import (
	"errors"
	"reflect"
	"regexp"
	"strings"
	"sync"
	"time"

	"github.com/go-playground/validator/v10"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"buvard/server/internal/apierror"
	"buvard/server/internal/calendar"
)

var (
	// validatorsByType holds a validator for each request type, set up for its Nullable fields.
	validatorsByType    sync.Map
	expressionsBySource sync.Map
	nullablePackagePath = reflect.TypeFor[nullable.Nullable[bool]]().PkgPath()
)

func validateStruct[T any](value *T) error {
	requestType := reflect.TypeFor[T]()
	cached, isCached := validatorsByType.Load(requestType)
	if !isCached {
		created, err := newValidator(requestType)
		if err != nil {
			return err
		}
		cached, _ = validatorsByType.LoadOrStore(requestType, created)
	}

	err := cached.(*validator.Validate).Struct(value)
	failures, isInvalid := errors.AsType[validator.ValidationErrors](err)
	if !isInvalid {
		return err
	}
	first := failures[0]
	_, field, _ := strings.Cut(first.Namespace(), ".")
	return apierror.Invalid(field, "%s breaks the rule %s", field, strings.TrimSpace(first.Tag()+" "+first.Param()))
}

func newValidator(requestType reflect.Type) (*validator.Validate, error) {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	validate.RegisterCustomTypeFunc(func(date reflect.Value) any { return date.Interface().(types.Date).Time }, types.Date{})
	registerNullableTypes(validate, requestType, map[reflect.Type]bool{})
	return validate, errors.Join(
		validate.RegisterValidation("pattern", matchesPattern),
		validate.RegisterValidation("supported_year", hasSupportedYear),
	)
}

// registerNullableTypes makes the validator look inside each Nullable type that valueType holds.
// A Nullable is a map, so a length limit would otherwise count its entries.
func registerNullableTypes(validate *validator.Validate, valueType reflect.Type, visited map[reflect.Type]bool) {
	if visited[valueType] {
		return
	}
	visited[valueType] = true
	if valueType.PkgPath() == nullablePackagePath {
		validate.RegisterCustomTypeFunc(unwrapNullable, reflect.Zero(valueType).Interface())
	}
	switch valueType.Kind() {
	case reflect.Pointer, reflect.Slice, reflect.Map:
		registerNullableTypes(validate, valueType.Elem(), visited)
	case reflect.Struct:
		for field := range valueType.Fields() {
			registerNullableTypes(validate, field.Type, visited)
		}
	}
}

// unwrapNullable returns the content of a Nullable, or a nil pointer when it is null or absent.
func unwrapNullable(value reflect.Value) any {
	results := value.MethodByName("Get").Call(nil)
	content, err := results[0], results[1]
	if !err.IsNil() {
		return (*struct{})(nil)
	}
	return content.Interface()
}

func matchesPattern(field validator.FieldLevel) bool {
	expression, isCached := expressionsBySource.Load(field.Param())
	if !isCached {
		expression, _ = expressionsBySource.LoadOrStore(field.Param(), regexp.MustCompile(field.Param()))
	}
	return expression.(*regexp.Regexp).MatchString(field.Field().String())
}

func hasSupportedYear(field validator.FieldLevel) bool {
	year := field.Field().Interface().(time.Time).UTC().Year()
	return year >= calendar.MinYear && year <= calendar.MaxYear
}
