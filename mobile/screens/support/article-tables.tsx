// Native views cannot size a column to its cells, so on a phone a web view draws an article's table.
import {
  type CustomRendererProps,
  type CustomTagRendererRecord,
  domNodeToHTMLString,
  type TBlock,
} from '@native-html/render';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors, textStyles } from '@/ui/theme';

const HEIGHT_UNTIL_MEASURED = 160;
const REPORT_HEIGHT = 'ReactNativeWebView.postMessage(String(document.body.scrollHeight)); true';

/** Its policy lets the page run no script of its own, and load nothing. */
const pageOf = (table: string, fontSize: number) => `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<style>
  body { margin: 0; font: ${fontSize}px system-ui; color: ${colors.body} }
  table { min-width: 100%; border-collapse: collapse }
  th, td { padding: 8px 8px 8px 0; border-bottom: 1px solid ${colors.line}; text-align: left }
  a { color: ${colors.teal} }
</style>
${table}`;

function Table({ tnode }: CustomRendererProps<TBlock>) {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(HEIGHT_UNTIL_MEASURED);
  // The library closes every tag, and a browser takes `</br>` for a second line break.
  const table = domNodeToHTMLString(tnode.domNode).replaceAll('</br>', '');
  return (
    <WebView
      testID="article-table"
      source={{ html: pageOf(table, textStyles.small.fontSize * fontScale) }}
      style={{ height }}
      containerStyle={{ flex: 0, height, marginVertical: 6 }}
      textZoom={100}
      // With no origin allowed, a link opens in the phone's browser like any other.
      originWhitelist={[]}
      injectedJavaScript={REPORT_HEIGHT}
      onMessage={({ nativeEvent }) => setHeight(Number(nativeEvent.data) || height)}
    />
  );
}

export const tableRenderers: CustomTagRendererRecord = { table: Table };
