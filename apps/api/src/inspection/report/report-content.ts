import type {
  ChecklistItem,
  ChecklistSection,
  InspectionDetail,
  StoredFile,
  Task,
} from '@toeboard/contracts';
import {
  CHECK_RESULT_TONES,
  collapseWhitespace,
  dateIn,
  describeScore,
  findItemsWithResult,
  formatAnswer,
  formatDate,
  formatInstant,
  formatScore,
  getCheckResult,
  getScoreTone,
  getTaskStatusLabel,
  joinDetails,
} from '@toeboard/shared';
import type { Content } from 'pdfmake/interfaces';
import { splitIntoBatches } from '../../common/split-into-batches';
import {
  buildCallout,
  buildCaption,
  buildHeading,
  buildLabel,
  buildStatisticRow,
  buildStatusText,
  buildTable,
  buildTitle,
} from '../../output/pdf/blocks';
import type { ReportPhotos } from './report-photos';

const PHOTOS_PER_ROW = 3;
const PHOTO_WIDTH = 165;
const PHOTO_GAP = 10;

export interface ReportAction extends Task {
  /** Replaces `assigneeName`, which can be a name that the report's reader may not see. */
  responsibleParty: string;
  proofPhotos: StoredFile[];
}

interface ReportData {
  inspection: InspectionDetail;
  actions: readonly ReportAction[];
  photos: ReportPhotos;
  portalName: string;
  timeZone: string;
}

interface NumberedItem extends ChecklistItem {
  /** Such as `2.4`. It ties an answer to its actions and photos. */
  reference: string;
}

interface CaptionedPhoto {
  fileKey: string;
  caption: string;
}

/** A table row cannot span pages, so typed line breaks must not make it taller than one. */
function joinLines(text: string = ''): string {
  return collapseWhitespace(text);
}

function numberItems({ items }: ChecklistSection, sectionIndex: number): NumberedItem[] {
  return items.map((item, index) => ({ ...item, reference: `${sectionIndex + 1}.${index + 1}` }));
}

function findItemActions({ actions }: ReportData, { key }: ChecklistItem): ReportAction[] {
  return actions.filter(({ correctiveAction }) => correctiveAction?.itemKey === key);
}

function buildSummary({ inspection, portalName, timeZone }: ReportData): Content[] {
  const { templateName, location, companyName, finishedAt, receivedAt } = inspection;
  const sentences = [
    `${describeScore(inspection)}.`,
    `Finished by ${inspection.inspectorName} on ${formatInstant(timeZone, finishedAt)}.`,
  ];
  if (dateIn(timeZone, finishedAt) !== dateIn(timeZone, receivedAt)) {
    sentences.push(`Received on ${formatInstant(timeZone, receivedAt)}.`);
  }
  return [
    buildTitle('Inspection report', templateName, joinDetails([portalName, location, companyName])),
    buildCallout(formatScore(inspection), sentences.join(' '), getScoreTone(inspection)),
    buildStatisticRow([
      { label: 'Passed', value: inspection.passedCount, tone: 'success' },
      { label: 'Failed', value: inspection.failedCount, tone: 'danger' },
      { label: 'Not applicable', value: findItemsWithResult(inspection, 'not_applicable').length },
    ]),
  ];
}

function buildActionStatus(action: ReportAction, timeZone: string): Content {
  const { verifiedAt, verifierName } = action.correctiveAction ?? {};
  const label = getTaskStatusLabel(action);
  if (!verifiedAt) return buildStatusText(label, action.status === 'done' ? 'info' : 'warning');
  return [
    buildStatusText(label, 'success'),
    buildCaption(formatDate(dateIn(timeZone, verifiedAt))),
    verifierName ? buildCaption(verifierName) : [],
  ];
}

function buildFailureTable(data: ReportData, items: readonly NumberedItem[]): Content {
  const { answers } = data.inspection;
  const rows = items
    .filter((item) => getCheckResult(item, answers[item.key]?.value) === 'fail')
    .flatMap((item): Content[][] => {
      const finding = [
        { text: item.reference, style: 'mono' },
        buildLabel(item.label, joinLines(answers[item.key]?.note)),
      ];
      const actions = findItemActions(data, item);
      if (actions.length === 0) return [[...finding, '–', '']];
      return actions.map((action) => [
        ...finding,
        [
          joinLines(action.title),
          buildCaption(action.responsibleParty),
          action.dueOn ? buildCaption(`Due ${formatDate(action.dueOn)}`) : [],
        ],
        buildActionStatus(action, data.timeZone),
      ]);
    });
  const columns = [
    { header: 'Item', width: '8%' },
    { header: 'Finding', width: '40%' },
    { header: 'Action', width: '34%' },
    { header: 'Status', width: '18%' },
  ];
  return rows.length > 0 ? buildTable('Failed items and corrective actions', columns, rows) : [];
}

function buildSectionTable(
  { answers }: InspectionDetail,
  section: ChecklistSection,
  sectionIndex: number,
): Content {
  const rows = numberItems(section, sectionIndex).map((item): Content[] => {
    const answer = answers[item.key];
    const result = getCheckResult(item, answer?.value);
    const text = joinLines(formatAnswer(item, answer?.value));
    return [
      { text: item.reference, style: 'mono' },
      [item.label, answer?.note ? buildCaption(joinLines(answer.note)) : []],
      result ? buildStatusText(text, CHECK_RESULT_TONES[result]) : text,
    ];
  });
  const columns = [
    { header: 'Item', width: '8%' },
    { header: 'Question', width: '62%' },
    { header: 'Answer', width: '30%' },
  ];
  return buildTable(`${sectionIndex + 1}. ${section.title}`, columns, rows);
}

function buildGallery(
  title: string,
  entries: readonly CaptionedPhoto[],
  photos: ReportPhotos,
): Content[] {
  const cells = entries.map(({ fileKey, caption }) => {
    const image = photos.get(fileKey);
    const picture: Content = image
      ? { image, fit: [PHOTO_WIDTH, PHOTO_WIDTH], marginBottom: 3 }
      : 'This photo can be opened only in the app.';
    return { width: PHOTO_WIDTH, stack: [picture, buildCaption(caption)] };
  });
  return splitIntoBatches(cells, PHOTOS_PER_ROW).map((columns, rowIndex) => {
    const row = { columnGap: PHOTO_GAP, columns };
    // The heading is part of the first row, so that a page never ends with it.
    const stack = rowIndex === 0 ? [buildHeading(title), row] : [row];
    return { stack, unbreakable: true, marginBottom: PHOTO_GAP };
  });
}

export function buildReportContent(data: ReportData): Content[] {
  const { inspection, photos } = data;
  const items = inspection.sections.flatMap(numberItems);
  const captionPhotos = (getPhotos: (item: NumberedItem) => StoredFile[]): CaptionedPhoto[] =>
    items.flatMap((item) =>
      getPhotos(item).map(({ fileKey }) => ({
        fileKey,
        caption: `${item.reference} ${item.label}`,
      })),
    );
  const answerPhotos = captionPhotos(({ key }) => inspection.answers[key]?.photos ?? []);
  const proofPhotos = captionPhotos((item) =>
    findItemActions(data, item).flatMap((action) => action.proofPhotos),
  );
  return [
    ...buildSummary(data),
    buildFailureTable(data, items),
    ...inspection.sections.map((section, index) => buildSectionTable(inspection, section, index)),
    ...buildGallery('Photos', answerPhotos, photos),
    ...buildGallery('Proof of corrective actions', proofPhotos, photos),
  ];
}
