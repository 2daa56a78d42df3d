import { paintJpeg } from '../../test/paintJpeg';

export const photo = async (colour = 'red') => ({
  name: 'photo.jpg',
  bytes: await paintJpeg(400, 300, (brush) => {
    brush.fillStyle = colour;
    brush.fillRect(0, 0, 400, 300);
  }),
});

export const textNamedJpg = { name: 'photo.jpg', bytes: Buffer.from('Not a picture') };
