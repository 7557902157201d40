/** Shows the app in an iframe, so that its window, modals and dimensions are those of a phone. */
export function PhoneFrame() {
  return (
    <main className="desk">
      <iframe title="Cemre" src={window.location.href} allow="geolocation; clipboard-write" />
      <aside>
        <h1>Cemre</h1>
        <dl>
          <dt>National ID, full farm</dt>
          <dd>12345678950</dd>
          <dt>National ID, new farmer</dt>
          <dd>11111111110</dd>
          <dt>Password</dt>
          <dd>Bereket2027</dd>
        </dl>
        <p>SMS codes appear at the top of the phone. The map is a stand-in.</p>
      </aside>
    </main>
  );
}
