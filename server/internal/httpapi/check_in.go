package httpapi

import (
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/checkin"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

func (h *Handlers) CreateCheckIn(
	ctx context.Context, request api.CreateCheckInRequestObject,
) (api.CreateCheckInResponseObject, error) {
	checkIn, err := h.CheckIns.CreateCheckIn(ctx, getUser(ctx), request.EventID, convertScanInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateCheckIn201JSONResponse(convertCheckIn(checkIn)), nil
}

func (h *Handlers) AddChronoReading(
	ctx context.Context, request api.AddChronoReadingRequestObject,
) (api.AddChronoReadingResponseObject, error) {
	checkIn, err := h.CheckIns.AddReading(ctx, getUser(ctx), request.EventID, convertScanInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.AddChronoReading201JSONResponse(convertCheckIn(checkIn)), nil
}

func (h *Handlers) UndoCheckIn(
	ctx context.Context, request api.UndoCheckInRequestObject,
) (api.UndoCheckInResponseObject, error) {
	checkIn, err := h.CheckIns.UndoCheckIn(ctx, getUser(ctx).ID, request.EventID, request.CheckInID)
	if err != nil {
		return nil, err
	}
	return api.UndoCheckIn200JSONResponse(convertCheckIn(checkIn)), nil
}

func (h *Handlers) ListCheckIns(
	ctx context.Context, request api.ListCheckInsRequestObject,
) (api.ListCheckInsResponseObject, error) {
	afterRevision := lo.FromPtr(request.Params.AfterRevision)
	checkIns, hasMore, err := h.CheckIns.ListCheckIns(ctx, getUser(ctx), request.EventID, afterRevision)
	if err != nil {
		return nil, err
	}
	return api.ListCheckIns200JSONResponse{Items: convertSlice(checkIns, convertCheckIn), HasMore: hasMore}, nil
}

func (h *Handlers) GetCheckInHistory(
	ctx context.Context, request api.GetCheckInHistoryRequestObject,
) (api.GetCheckInHistoryResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	history, err := h.CheckIns.GetHistory(ctx, getUser(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.GetCheckInHistory200JSONResponse{
		Items:      convertSlice(history.Items, convertHistoryEntry),
		NextCursor: history.NextCursor,
		Totals: api.CheckInTotals{
			CheckInCount:     history.Totals.CheckInCount,
			FieldCount:       history.Totals.FieldCount,
			MostFrequentRole: (*api.WeaponCategory)(history.Totals.MostFrequentRole),
		},
	}, nil
}

func convertScanInput(input api.ScanInput) checkin.Scan {
	return checkin.Scan{
		ID:          input.ID,
		BookingCode: input.BookingCode,
		Measurement: model.ChronoMeasurement{Role: string(input.Role), FPS: input.Fps, BBWeightG: input.BbWeightG},
		ScannedAt:   input.ScannedAt,
	}
}

func convertCheckIn(checkIn model.CheckIn) api.CheckIn {
	initialReading := checkIn.GetInitialReading()
	return api.CheckIn{
		ID:             checkIn.ID,
		EventID:        checkIn.EventID,
		RegistrationID: checkIn.RegistrationID,
		Role:           api.WeaponCategory(initialReading.Role),
		Fps:            initialReading.FPS,
		BbWeightG:      initialReading.BBWeightG,
		IsOverLimit:    checkIn.IsOverLimit(),
		Readings:       convertSlice(checkIn.Readings, convertChronoReading),
		ScannedBy:      checkIn.ScannedBy,
		ScannedByName:  checkIn.ScannedByName,
		ScannedAt:      checkIn.ScannedAt,
		SyncedAt:       checkIn.SyncedAt,
		UndoneAt:       checkIn.UndoneAt,
		Revision:       checkIn.Revision,
	}
}

func convertChronoReading(reading model.ChronoReading) api.ChronoReading {
	return api.ChronoReading{
		ID:          reading.ID,
		Role:        api.WeaponCategory(reading.Role),
		Fps:         reading.FPS,
		BbWeightG:   reading.BBWeightG,
		Joules:      reading.Joules,
		MaxFps:      reading.MaxFPS,
		MaxJoules:   reading.MaxJoules,
		IsOverLimit: reading.IsOverLimit,
		MeasuredAt:  reading.MeasuredAt,
	}
}

func convertHistoryEntry(entry checkin.HistoryEntry) api.CheckInHistoryEntry {
	return api.CheckInHistoryEntry{
		CheckIn:         convertCheckIn(entry.CheckIn),
		EventTitle:      entry.EventTitle,
		IsEventArchived: entry.IsEventArchived,
		FieldName:       entry.FieldName,
	}
}
