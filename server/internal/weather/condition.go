package weather

// GetCondition returns the group of the WMO weather code wmoCode, or "unknown".
func GetCondition(wmoCode *int) string {
	if wmoCode == nil {
		return "unknown"
	}
	switch *wmoCode {
	case 0, 1:
		return "clear"
	case 2:
		return "partly_cloudy"
	case 3:
		return "overcast"
	case 45, 48:
		return "fog"
	case 51, 53, 55, 56, 57:
		return "drizzle"
	case 61, 63, 65, 66, 67, 80, 81, 82:
		return "rain"
	case 71, 73, 75, 77, 85, 86:
		return "snow"
	case 95, 96, 99:
		return "thunderstorm"
	default:
		return "unknown"
	}
}
