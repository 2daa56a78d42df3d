import { screen } from '@testing-library/react-native';
import { corner, typedLine } from '../../../../test/builders';
import { control, renderDraft, tap, typeIn } from '../../../../test/renderApp';

const pad = () => screen.queryByLabelText('Signature pad');

describe('finish validation', () => {
  test('a job with no corner does not reach the pad', async () => {
    await renderDraft();
    await tap('Finish$');
    await screen.findByText('Record at least one wheel before you finish.');
    expect(pad()).toBeNull();
  });

  test('a missing torque leads to its field, and the pad opens once it is filled', async () => {
    await renderDraft({ corners: [corner(), corner({ position: 'RR', torqueValue: null })] });
    await tap('Finish$');
    expect(await control('Torque')).toHaveProp('aria-invalid', true);
    expect(screen.getByRole('heading', { name: 'OSR' })).toBeOnTheScreen();
    await typeIn('Torque', '110');
    await tap('Save');
    await tap('Finish$');
    expect(await control('Signature pad')).toBeOnTheScreen();
  });

  test('an unfinished price line leads to its field', async () => {
    const breakdown = {
      lines: [typedLine('Tyre', '')],
      tax: { name: '', rate: '', included: false },
    };
    await renderDraft({ corners: [corner()], breakdown });
    await tap('Finish$');
    expect(await control('Unit price, line 1')).toHaveProp('aria-invalid', true);
    expect(pad()).toBeNull();
  });

  test('a signer’s name that is too long leads to its field', async () => {
    await renderDraft({ corners: [corner()], signerName: 'x'.repeat(201) });
    await tap('Finish$');
    expect(await control('Signer')).toHaveProp('aria-invalid', true);
  });

  test('an empty pad finishes nothing', async () => {
    const { rows, ports } = await renderDraft({ corners: [corner()] });
    await tap('Finish$');
    await tap('Sign and finish');
    await screen.findByText('Sign on the pad first. A dot is not enough.');
    expect([await rows('job'), ports.analytics.events]).toMatchObject([[{ status: 'draft' }], []]);
  });
});
