// Only Metro compiles the stylesheet, so under Jest every CSS import leads here.
