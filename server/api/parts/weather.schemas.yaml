WeatherCondition:
  type: string
  enum: [clear, partly_cloudy, overcast, fog, drizzle, rain, snow, thunderstorm, unknown]
FireDangerBand: { type: string, enum: [low, moderate, high, very_high] }
FireDanger:
  description: An estimate. It is omitted when one of its inputs is missing.
  type: object
  required: [score, band]
  properties:
    score: { type: integer, minimum: 0, maximum: 100 }
    band: { $ref: "#/components/schemas/FireDangerBand" }
WeatherPoint:
  description: The weather at one time. A value that the source lacks is omitted.
  type: object
  required: [time, condition, isNight]
  properties:
    time: { type: string, format: date-time }
    condition: { $ref: "#/components/schemas/WeatherCondition" }
    isNight: { type: boolean }
    temperatureC: { type: number, format: double }
    humidityPercent: { type: number, format: double }
    windKmh: { type: number, format: double }
    rainProbabilityPercent: { type: number, format: double }
WeatherDay:
  description: The weather of one Athens date. `fireDanger` is that of its worst remaining hour.
  type: object
  required: [date, condition]
  properties:
    date: { type: string, format: date }
    condition: { $ref: "#/components/schemas/WeatherCondition" }
    minTemperatureC: { type: number, format: double }
    maxTemperatureC: { type: number, format: double }
    rainProbabilityPercent: { type: number, format: double }
    fireDanger: { $ref: "#/components/schemas/FireDanger" }
FieldWeather:
  type: object
  required: [fetchedAt, current, hours, days]
  properties:
    fetchedAt: { type: string, format: date-time }
    current: { $ref: "#/components/schemas/WeatherPoint" }
    recentRainMm: { type: number, format: double, description: The rain of the last 72 hours. }
    fireDanger: { $ref: "#/components/schemas/FireDanger" }
    hours:
      description: From the current hour.
      type: array
      maxItems: 24
      items: { $ref: "#/components/schemas/WeatherPoint" }
    days:
      description: From today.
      type: array
      maxItems: 10
      items: { $ref: "#/components/schemas/WeatherDay" }
