import {
  Document,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import sharp from 'sharp';

const GATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="700">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#F7B7A3"/><stop offset="0.7" stop-color="#FFF1D6"/>
  </linearGradient>
  <path d="M0 0h1400v700H0z" fill="url(#sky)"/>
  <circle cx="430" cy="290" r="120" fill="#FFFBEE"/>
  <path d="M0 400q180-150 380-30t430-50 590 70v310H0z" fill="#B79BB5"/>
  <path d="M0 480q300-130 620-20t780-30v270H0z" fill="#6F6A9A"/>
  <path d="M0 530h1400v170H0z" fill="#3F4F86"/>
  <path d="M330 565h200M365 600h130M400 635h60" stroke="#FFE3C2" stroke-width="8" stroke-linecap="round"/>
  <path d="M838 250h36l-8 380h-46zM1046 250h36l18 380h-46zM785 330h350v30H785zM945 260h30v75h-30zM770 240h380v36H770z" fill="#D9432A"/>
  <path d="M735 200q225 45 450 0l-16 44q-209 22-418 0z" fill="#2A2440"/>
</svg>`;

const BUDGET_ROWS = [
  ['Bet', 'Owner', 'Budget'],
  ['Faster search', 'Ana', '€42,000'],
  ['A calmer first week', 'Mei', '€28,500'],
  ['Team templates', 'Omar', '€19,000'],
];

export function drawGatePicture(): Promise<Buffer> {
  return sharp(Buffer.from(GATE_SVG)).png().toBuffer();
}

function createBudgetRow(cellTexts: string[], rowIndex: number): TableRow {
  const isHeader = rowIndex === 0;
  return new TableRow({
    children: cellTexts.map(
      text =>
        new TableCell({
          shading: {fill: isHeader ? 'EFE8F7' : 'FFFFFF'},
          margins: {top: 80, bottom: 80, left: 120, right: 120},
          children: [
            new Paragraph({children: [new TextRun({text, bold: isHeader})]}),
          ],
        }),
    ),
  });
}

export function createBudgetDocument(): Promise<Buffer> {
  const children = [
    new Paragraph({text: 'Spring budget', heading: 'Title'}),
    new Paragraph({
      text: 'A first draft for the three bets, to review on Friday.',
      spacing: {before: 120, after: 300},
    }),
    new Table({
      columnWidths: [4400, 2300, 2300],
      rows: BUDGET_ROWS.map(createBudgetRow),
    }),
    new Paragraph({
      text: 'Assumptions',
      heading: 'Heading1',
      pageBreakBefore: true,
    }),
    new Paragraph(
      'The team stays at four people, and research incentives come from the first-week budget.',
    ),
  ];
  return Packer.toBuffer(
    new Document({
      styles: {default: {document: {run: {font: 'Arial', size: '12pt'}}}},
      sections: [{children}],
    }),
  );
}
