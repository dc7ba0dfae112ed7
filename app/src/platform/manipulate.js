// The phone's own image tools, which work off the JavaScript thread.
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** An image from an address or another image, after `edit`. The caller releases it. */
export async function render(source, edit = () => {}) {
  const context = ImageManipulator.manipulate(source);
  try {
    edit(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Lends `read` the image as a JPEG file. */
export async function withJpeg(image, compress, read) {
  const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
  try {
    return await read(file);
  } finally {
    file.delete();
  }
}
