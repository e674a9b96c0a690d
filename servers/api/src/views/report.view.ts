import type { Report } from '@item-sharing/shared/schemas';
import type { ReportRow } from '../db/repositories/report.repository';
import { isoTime } from '../time';

export function toReport(report: ReportRow): Report {
  return {
    id: report.id,
    targetType: report.target_type,
    targetId: report.target_id,
    reason: report.reason,
    note: report.note,
    status: report.status,
    createdAt: isoTime(report.created_at),
  };
}
