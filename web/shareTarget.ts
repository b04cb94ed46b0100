import {openShareDatabase} from '../src/platform/web/shareDatabase';

/** Stores the form that the manifest's `share_target` describes, and opens the screen that reads it. */
export async function receiveShare(request: Request): Promise<Response> {
  const form = await request.formData();
  const [title = '', text = '', url = ''] = ['title', 'text', 'url'].map(name =>
    form.getAll(name).join('\n'),
  );
  const fileParts: unknown[] = form.getAll('files');
  const database = await openShareDatabase();
  await database.add('shares', {
    title,
    text: text.includes(url) ? text : `${text}\n${url}`.trim(),
    files: fileParts.filter(
      (part): part is File => part instanceof File && part.name !== '',
    ),
  });
  database.close();
  return Response.redirect('/app/receive', 303);
}
