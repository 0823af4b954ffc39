package customer_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/gif"
	"image/jpeg"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
)

func countDocuments(server *apitest.Server) int {
	entries, err := os.ReadDir(server.DocumentDirectory)
	require.NoError(server.T, err)
	return len(entries)
}

func countRows(server *apitest.Server, tableName string) (rowCount int64) {
	require.NoError(server.T, server.DB.Table(tableName).Count(&rowCount).Error)
	return rowCount
}

func padPhoto(byteCount int) []byte {
	return slices.Concat(apitest.SamplePhoto, make([]byte, byteCount-len(apitest.SamplePhoto)))
}

// setPhotoSize rewrites the dimensions and checksum of the sample's IHDR chunk.
func setPhotoSize(width, height uint32) []byte {
	photo := slices.Clone(apitest.SamplePhoto)
	binary.BigEndian.PutUint32(photo[16:], width)
	binary.BigEndian.PutUint32(photo[20:], height)
	binary.BigEndian.PutUint32(photo[29:], crc32.ChecksumIEEE(photo[12:29]))
	return photo
}

func TestRefusedPhotoStoresNothing(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewClient()
	var gifPhoto bytes.Buffer
	require.NoError(t, gif.Encode(&gifPhoto, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	uploads := map[string]apitest.Fields{"/customers": apitest.BuildApplicationFields(nil), "/recoveries": buildRecoveryFields("12345678909")}

	for name, testCase := range map[string]struct {
		photo        []byte
		expectedCode string
	}{
		"empty":               {nil, "photo_invalid"},
		"HTML":                {[]byte("<html>document</html>"), "photo_invalid"},
		"GIF":                 {gifPhoto.Bytes(), "photo_invalid"},
		"one byte over":       {padPhoto(10<<20 + 1), "photo_too_large"},
		"over the body limit": {padPhoto(11 << 20), "photo_too_large"},
		"56 megapixels":       {setPhotoSize(8000, 7000), "photo_too_many_pixels"},
	} {
		for path, fields := range uploads {
			response := client.SendRequest(client.BuildEnrolmentUpload(path, fields, testCase.photo, fake.NewAuthenticator()))

			assert.Equal(t, testCase.expectedCode, response.ErrorCode, "path=%s photo=%s", path, name)
		}
	}
	assert.Zero(t, countDocuments(server))
	assert.Zero(t, countRows(server, "customers"))
	assert.Zero(t, countRows(server, "recoveries"))
}

func TestApplicationAcceptsPhotosWithinTheLimits(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	var jpegPhoto bytes.Buffer
	require.NoError(t, jpeg.Encode(&jpegPhoto, image.NewGray(image.Rect(0, 0, 160, 120)), nil))

	for name, photo := range map[string][]byte{"JPEG": jpegPhoto.Bytes(), "10 MiB": padPhoto(10 << 20), "50 megapixels": setPhotoSize(10_000, 5_000)} {
		response := client.SendRequest(client.BuildEnrolmentUpload("/customers", apitest.BuildApplicationFields(nil), photo, fake.NewAuthenticator()))

		assert.Empty(t, response.ErrorCode, name)
	}
}

func TestApplicationWithAnInvalidCredentialStoresNoDocument(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewClient()

	response := client.SendRequest(buildApplicationRequest(client, apitest.Fields{"credential": "{}"}))

	assert.Equal(t, "passkey_enrolment_failed", response.ErrorCode)
	assert.Zero(t, countDocuments(server))
}

func TestTruncatedUploadCanBeSentAgain(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	request := buildApplicationRequest(client, nil)
	truncated := request
	truncated.Body = request.Body[:len(request.Body)-500]
	require.Equal(t, "malformed_request", client.SendRequest(truncated).ErrorCode)

	assert.Empty(t, client.SendRequest(request).ErrorCode)
}
