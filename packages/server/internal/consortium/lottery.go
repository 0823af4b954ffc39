package consortium

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"maps"
	"slices"
	"strconv"
)

const seedByteCount = 16

func generateSeed() string {
	seed := make([]byte, seedByteCount)
	_, _ = rand.Read(seed) // It never returns an error.
	return hex.EncodeToString(seed)
}

// hashText returns what sha256sum prints for text.
func hashText(text string) string {
	digest := sha256.Sum256([]byte(text))
	return hex.EncodeToString(digest[:])
}

// CalculateLotteryOrder returns quotaNumbers by ascending SHA-256("<seed>:<quota number>").
func CalculateLotteryOrder(seed string, quotaNumbers []int) []int {
	numbersByDigest := make(map[string]int, len(quotaNumbers))
	for _, number := range quotaNumbers {
		numbersByDigest[hashText(seed+":"+strconv.Itoa(number))] = number
	}
	order := make([]int, len(quotaNumbers))
	for index, digest := range slices.Sorted(maps.Keys(numbersByDigest)) {
		order[index] = numbersByDigest[digest]
	}
	return order
}
