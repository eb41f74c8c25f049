/** @jsxImportSource preact */
import { PASSWORD_LENGTH } from '../operators';
import { CONSOLE } from '../visit';
import { Document } from './Document';
import { FormToken, PostForm } from './forms';

export const SignInPage = ({ formToken, name, fault }: { formToken: string; name?: string; fault?: string }) => (
  <FormToken.Provider value={formToken}>
    <Document title="Operator console" home={CONSOLE} width="narrow">
      <h1>Operator console</h1>
      <PostForm to="/sign-in" className="stack">
        <label>
          Name
          <input name="name" value={name} required autoFocus={!name} autoComplete="username" autoCapitalize="none" />
        </label>
        <label>
          Password
          <input
            type="password"
            name="password"
            required
            autoFocus={Boolean(name)}
            maxLength={2 * PASSWORD_LENGTH.max}
            autoComplete="current-password"
          />
        </label>
        {fault && (
          <p role="alert" className="banner error">
            {fault}
          </p>
        )}
        <button className="primary">Sign in</button>
      </PostForm>
      <p className="quiet">
        There is no default account. The server’s host makes one with <code>hereabouts operator add &lt;name&gt;</code>.
      </p>
    </Document>
  </FormToken.Provider>
);
