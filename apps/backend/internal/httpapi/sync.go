package httpapi

import (
	"context"
	"time"

	"tidelle/backend/internal/datasync"
	"tidelle/backend/internal/httpapi/oapi"
)

func (s *Server) PushRecords(ctx context.Context, request oapi.PushRecordsRequestObject) (oapi.PushRecordsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	// Zones east of UTC reach a date up to one day before UTC does.
	maxDate := s.Now().UTC().AddDate(0, 0, 1).Format(time.DateOnly)
	results := make([]oapi.PushResult, len(request.Body.Records))
	indexByKey := make(map[datasync.Key]int, len(results))
	var validRecords []datasync.Record
	for index, apiRecord := range request.Body.Records {
		record, rejectionCode := parseSyncRecord(apiRecord, maxDate)
		if _, isDuplicate := indexByKey[record.Key]; isDuplicate {
			rejectionCode = "duplicate_record"
		}
		if rejectionCode != "" {
			results[index] = oapi.PushResult{Status: oapi.PushResultStatusRejected, Code: &rejectionCode}
			continue
		}
		results[index].Status = oapi.PushResultStatusApplied
		indexByKey[record.Key] = index
		validRecords = append(validRecords, record)
	}

	winners, err := s.Sync.Push(ctx, caller.UserID, validRecords)
	if err != nil {
		return nil, err
	}
	for key, winner := range winners {
		results[indexByKey[key]] = oapi.PushResult{Status: oapi.PushResultStatusSuperseded, Winner: new(toAPISyncRecord(winner))}
	}
	return oapi.PushRecords200JSONResponse{Results: results}, nil
}

func (s *Server) PullRecords(ctx context.Context, request oapi.PullRecordsRequestObject) (oapi.PullRecordsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	cursor := ""
	if request.Params.Since != nil {
		cursor = *request.Params.Since
	}
	page, err := s.Sync.Pull(ctx, caller.UserID, cursor)
	if err != nil {
		return nil, err
	}
	return oapi.PullRecords200JSONResponse{Records: mapSlice(page.Records, toAPISyncRecord), Cursor: page.Cursor, HasMore: page.HasMore}, nil
}

func toAPISyncRecord(record datasync.Record) oapi.SyncRecord {
	return oapi.SyncRecord{
		Entity:     oapi.SyncEntity(record.Entity),
		ID:         record.ID,
		UpdatedAt:  record.UpdatedAt,
		MutationID: record.MutationID,
		Payload:    record.Payload,
	}
}
