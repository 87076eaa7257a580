package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/goccy/go-json"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"gotjang/server/internal/api"
)

const streetsPath = "/geocode/streets"

func (h *handler) FindStreets(c *gin.Context) {
	h.respond(c, func(ctx context.Context) (any, error) {
		query, err := decodeBody[api.StreetQuery](c)
		if err != nil {
			return nil, err
		}
		streets, err := h.Streets.FindStreets(ctx, query)
		if err != nil {
			return nil, err
		}
		// With encoding/json, encoding thousands of points is most of a lookup's time.
		encoded, err := json.Marshal(api.StreetList{Streets: streets})
		return render.Data{ContentType: "application/json; charset=utf-8", Data: encoded}, err
	})
}

// compressStreets compresses geocoding responses, which reach hundreds of kilobytes. The other
// responses are small or hold ciphertext.
func compressStreets(next http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	compressed := wrap(next)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == streetsPath {
			compressed.ServeHTTP(writer, request)
		} else {
			next.ServeHTTP(writer, request)
		}
	}), nil
}
