import type { CoverSpan } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { findCoverGaps, formatCoverGap } from '../cover-gaps';
import { countExpiriesByWeek } from '../expiry-forecast';
import { MatrixBuilder, type MatrixSubject } from '../matrix';
import { formatReportFileName } from '../titles';

const TODAY = '2027-01-07';

function buildSubject(companyName: string, daysLeft: number): MatrixSubject {
  const cover: CoverSpan[] = [['2020-01-01', addDays(TODAY, daysLeft)]];
  return {
    subcontractorId: companyName,
    portalId: 'harbor',
    companyName,
    workerId: null,
    workerName: null,
    trade: null,
    requirements: [{ typeId: 'insurance', name: 'Insurance', warnDays: 30, cover }],
  };
}

function buildMatrix(...subjects: MatrixSubject[]) {
  const builder = new MatrixBuilder('company', TODAY);
  subjects.forEach((subject) => builder.addSubject(subject));
  return builder.buildMatrix();
}

describe('MatrixBuilder', () => {
  it('puts the most widely required column first', () => {
    const demolition = buildSubject('Demolition', 100);
    const asbestos = { typeId: 'asbestos', name: 'Asbestos', warnDays: 30, cover: [] };
    const { columns } = buildMatrix(buildSubject('Apex', 100), {
      ...demolition,
      requirements: [asbestos, ...demolition.requirements],
    });
    expect(columns.map(({ name }) => name)).toEqual(['Insurance', 'Asbestos']);
  });

  it('sorts by clearance, then status, then name', () => {
    const { rows } = buildMatrix(
      buildSubject('Zenith', 100),
      buildSubject('Écho', 100),
      buildSubject('Expiring', 5),
      { ...buildSubject('Suspended', 100), suspension: {} },
      buildSubject('Expired', -1),
    );
    const names = rows.map(({ companyName }) => companyName);
    expect(names).toEqual(['Expired', 'Suspended', 'Expiring', 'Écho', 'Zenith']);
  });
});

describe('countExpiriesByWeek', () => {
  it.each([
    [-1, -1],
    [0, 0],
    [6, 0],
    [7, 1],
    [83, 11],
    [84, -1],
  ])('puts cover with %i days left at week index %i', (daysLeft, expectedIndex) => {
    const weeks = countExpiriesByWeek(buildMatrix(buildSubject('Apex', daysLeft)));
    expect(weeks.findIndex(({ expiryCount }) => expiryCount === 1)).toBe(expectedIndex);
  });

  it('counts a company on two portals once', () => {
    const subject = buildSubject('Apex', 0);
    const [firstWeek] = countExpiriesByWeek(
      buildMatrix(subject, { ...subject, portalId: 'depot' }),
    );
    expect(firstWeek?.expiryCount).toBe(1);
  });
});

describe('findCoverGaps', () => {
  it('finds the days between two spans', () => {
    const cover: CoverSpan[] = [
      ['2025-01-01', '2025-12-31'],
      ['2026-01-11', null],
    ];
    expect(findCoverGaps(cover, TODAY).map(formatCoverGap)).toEqual([
      'No cover from 01 Jan 2026 to 10 Jan 2026 (10 days)',
    ]);
  });

  it('finds an open gap after cover that has ended', () => {
    expect(findCoverGaps([['2025-01-01', '2027-01-06']], TODAY)).toEqual([
      { from: TODAY, until: null },
    ]);
  });

  it('finds none on the last day of cover', () => {
    expect(findCoverGaps([['2025-01-01', TODAY]], TODAY)).toEqual([]);
  });
});

describe('formatReportFileName', () => {
  it('replaces characters that a file name cannot hold', () => {
    const parts = { subject: 'A/B: C', title: 'Tasks', date: TODAY, extension: 'csv' };
    expect(formatReportFileName(parts)).toBe('A_B_ C - Tasks - 2027-01-07.csv');
  });
});
