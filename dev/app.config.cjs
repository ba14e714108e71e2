const { name, slug, scheme, userInterfaceStyle, experiments } =
  require("@shortbell/mobile/app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ["web"],
  experiments: { reactCompiler: experiments.reactCompiler },
};
