import {chooseMenuItem, getButton} from '../library/pages';
import {expect, test} from '../support/fixtures';
import {chooseFile, createTestImage, listAttachments} from './support';

test('a denied camera explains how to enable it and offers the gallery; an allowed one takes a photo', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(
    user,
    `/app/notes/${(await user.createNote()).id}`,
  );

  await getButton(page, 'Add image').click();
  await chooseMenuItem(page, 'Take photo');
  await expect(page.getByText('allow it for this site')).toBeVisible();
  await chooseFile(
    page,
    'Choose from gallery',
    await createTestImage('Sky.png'),
  );
  await expect(getButton(page, 'Open Sky.png')).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await getButton(page, 'Add image').click();
  await chooseMenuItem(page, 'Take photo');
  await expect(page.getByLabel('Viewfinder')).toHaveJSProperty('readyState', 4);
  await getButton(page, 'Take photo').click();

  await expect
    .poll(async () =>
      (await listAttachments(user)).map(({mime}) => mime).sort(),
    )
    .toEqual(['image/jpeg', 'image/png']);
});
