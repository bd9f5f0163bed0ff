package registration

import "crypto/rand"

const (
	// bookingCodeAlphabet omits 0, O, 1 and I. Its 32 characters divide 256, so no character is favored.
	bookingCodeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	bookingCodeLength   = 10
)

// GenerateBookingCode returns a code with 50 random bits.
func GenerateBookingCode() string {
	code := make([]byte, bookingCodeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = bookingCodeAlphabet[int(randomByte)%len(bookingCodeAlphabet)]
	}
	return string(code)
}
