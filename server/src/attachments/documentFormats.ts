import type {AttachmentKind} from '@inkleaf/model/entities';

export interface DocumentFormat {
  extension: string;
  mime: string;
  kind: AttachmentKind;
  /** LibreOffice's name for the format. Absent for PDF, which needs no conversion. */
  importFilter?: string;
}

const OOXML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** The formats that are previewed as page images. */
// prettier-ignore
export const DOCUMENT_FORMATS: readonly DocumentFormat[] = [
  {extension: 'pdf', kind: 'pdf', mime: 'application/pdf'},
  {extension: 'doc', kind: 'doc', mime: 'application/msword', importFilter: 'MS Word 97'},
  {extension: 'docx', kind: 'doc', mime: `${OOXML}.wordprocessingml.document`, importFilter: 'MS Word 2007 XML'},
  {extension: 'odt', kind: 'doc', mime: `${OPEN_DOCUMENT}.text`, importFilter: 'writer8'},
  {extension: 'rtf', kind: 'doc', mime: 'application/rtf', importFilter: 'Rich Text Format'},
  {extension: 'xls', kind: 'xls', mime: 'application/vnd.ms-excel', importFilter: 'MS Excel 97'},
  {extension: 'xlsx', kind: 'xls', mime: `${OOXML}.spreadsheetml.sheet`, importFilter: 'Calc MS Excel 2007 XML'},
  {extension: 'ods', kind: 'xls', mime: `${OPEN_DOCUMENT}.spreadsheet`, importFilter: 'calc8'},
  {extension: 'ppt', kind: 'ppt', mime: 'application/vnd.ms-powerpoint', importFilter: 'MS PowerPoint 97'},
  {extension: 'pptx', kind: 'ppt', mime: `${OOXML}.presentationml.presentation`, importFilter: 'Impress MS PowerPoint 2007 XML'},
  {extension: 'odp', kind: 'ppt', mime: `${OPEN_DOCUMENT}.presentation`, importFilter: 'impress8'},
];
