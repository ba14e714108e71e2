import { generate } from "selfsigned";

const IP_ADDRESS_NAME_TYPE = 7;

/** A self-signed certificate for 127.0.0.1. */
export async function generateCertificate() {
  const { private: key, cert } = await generate([{ name: "commonName", value: "mock gateway" }], {
    algorithm: "sha256",
    extensions: [
      { name: "subjectAltName", altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: "127.0.0.1" }] },
    ],
  });
  return { key, cert };
}
