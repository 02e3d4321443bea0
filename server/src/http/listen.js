const CAUSES = {
  EADDRINUSE: 'the port is already in use',
  EACCES: 'this user may not use that port',
  EADDRNOTAVAIL: "the address is not one of this host's",
};

/** Listens where the two named settings say, and returns the URL. */
export async function listen(app, settings, [hostSetting, portSetting]) {
  const { [hostSetting]: host, [portSetting]: port } = settings;
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (cause) {
    throw new Error(
      `Cannot listen on ${hostSetting} ${host}, ${portSetting} ${port}: ${CAUSES[cause.code] ?? cause.message}.`,
      { cause },
    );
  }
}
