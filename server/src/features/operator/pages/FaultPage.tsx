/** @jsxImportSource preact */
import { CONSOLE } from '../visit';
import { Document } from './Document';

export const FaultPage = ({ message }: { message: string }) => (
  <Document title="That did not work" home={CONSOLE} width="narrow">
    <h1>That did not work</h1>
    <p role="alert">{message}</p>
    <a className="button" href={CONSOLE}>
      Back to the console
    </a>
  </Document>
);
