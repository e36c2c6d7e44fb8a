import { plainText } from './plainText';

test.each([
  ['<p>Grey shale</p>Dips <b>35</b> degrees east', 'Grey shale\nDips 35 degrees east'],
  ['Au <5 ppb, As >20 ppm<BR/>Fe<sub>2</sub>O<sub>3</sub>', 'Au <5 ppb, As >20 ppm\nFe2O3'],
  ['<i>35&deg;</i> &amp; &lt;b&gt;', '35° & <b>'],
  [
    `<html><head><style>td { color: red }</style></head><body><table>
      <tr><td>UNIT</td> <td>Basalt</td></tr>
      <tr bgcolor="#D4E4F3"><th>Age:</th><td>2700</td></tr>
    </table><script>if (a<b) show();</script><!-- made by a GIS --></body></html>`,
    'UNIT: Basalt\nAge: 2700',
  ],
  ['<img src="https://example.invalid/a.png">', ''],
])('HTML is shown as its words (%#)', (html, words) => expect(plainText(html)).toBe(words));

test.each(['<Qz> vein\nAu <5 ppb, As >20 ppm', 'py<cpy, gn>sph', 'sheet?id=4&copy=2'])(
  '%j is not HTML, and stays as it is',
  (text) => expect(plainText(text)).toBe(text),
);
