import {mapValues} from 'es-toolkit';
import {strToU8, zipSync} from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** Relationship `index` gets the id `r<index>`. A target that is a URL is external. */
function createRelationships(type: string, targets: string[]) {
  const items = targets.map(
    (target, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIPS}/${type}" Target="${target}" ${URL.canParse(target) ? 'TargetMode="External"' : ''}/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** The first of `parts` is the main part. */
function createPackage(mainType: string, parts: Record<string, string>) {
  const [mainPath = ''] = Object.keys(parts);
  const files = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/${mainPath}" ContentType="application/vnd.openxmlformats-officedocument.${mainType}.main+xml"/>
    </Types>`,
    '_rels/.rels': createRelationships('officeDocument', [mainPath]),
    ...parts,
  };
  return Buffer.from(zipSync(mapValues(files, xml => strToU8(xml))));
}

function createLinkedImage(index: number) {
  const drawing = `${SCHEMAS}/drawingml/2006`;
  return `<w:drawing xmlns:wp="${drawing}/wordprocessingDrawing" xmlns:a="${drawing}/main" xmlns:pic="${drawing}/picture">
    <wp:inline><wp:extent cx="2000000" cy="2000000"/><wp:docPr id="${index + 1}" name="Image"/>
      <a:graphic><a:graphicData uri="${drawing}/picture"><pic:pic>
        <pic:blipFill><a:blip r:link="r${index}"/></pic:blipFill>
        <pic:spPr><a:xfrm><a:ext cx="2000000" cy="2000000"/></a:xfrm></pic:spPr>
      </pic:pic></a:graphicData></a:graphic>
    </wp:inline></w:drawing>`;
}

export function createDocx(
  paragraphs: string[],
  linkedImageUrls: string[] = [],
) {
  const body = [
    ...paragraphs.map(text => `<w:t>${text}</w:t>`),
    ...linkedImageUrls.map((_url, index) => createLinkedImage(index)),
  ].map(run => `<w:p><w:r>${run}</w:r></w:p>`);
  return createPackage('wordprocessingml.document', {
    'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIPS}"><w:body>${body.join('')}</w:body></w:document>`,
    'word/_rels/document.xml.rels': createRelationships(
      'image',
      linkedImageUrls,
    ),
  });
}

export function createXlsx(rowCount: number, columnCount: number) {
  const rows = Array.from({length: rowCount}, (_row, rowIndex) => {
    const cells = Array.from(
      {length: columnCount},
      (_cell, columnIndex) =>
        `<c t="inlineStr"><is><t>R${rowIndex + 1}C${columnIndex + 1}</t></is></c>`,
    );
    return `<row>${cells.join('')}</row>`;
  });
  const namespaces = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"`;
  return createPackage('spreadsheetml.sheet', {
    'xl/workbook.xml': `<workbook ${namespaces}><sheets><sheet name="Data" sheetId="1" r:id="r0"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': createRelationships('worksheet', [
      'sheet.xml',
    ]),
    'xl/sheet.xml': `<worksheet ${namespaces}><sheetData>${rows.join('')}</sheetData></worksheet>`,
  });
}

/** Poppler rebuilds the omitted cross-reference table. */
export function createPdf(pageTexts: string[], pageSize = '595 842') {
  const pageReferences = pageTexts.map(
    (_text, index) => `${3 + 2 * index} 0 R`,
  );
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pageTexts.length}/Kids[${pageReferences.join(' ')}]/MediaBox[0 0 ${pageSize}]
      /Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>`,
    ...pageTexts.flatMap((text, index) => {
      const content = `BT /F 24 Tf 72 720 Td (${text}) Tj ET`;
      return [
        `<</Type/Page/Parent 2 0 R/Contents ${4 + 2 * index} 0 R>>`,
        `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
      ];
    }),
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`);
  return Buffer.from(
    `%PDF-1.4\n${objects.join('')}trailer\n<</Root 1 0 R>>\n%%EOF\n`,
  );
}
