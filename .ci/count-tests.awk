# Sums the closing lines of Vitest and Jest ("Tests …") and of Playwright into one.
{ gsub(/\033\[[0-9;]*[A-Za-z]/, "") }

/^ *Tests:? +[0-9]+ / || /^ +[0-9]+ (passed|failed)( \(.*\))?$/ {
  for (i = 2; i <= NF; i++) {
    if ($i ~ /^passed/) passed += $(i - 1)
    if ($i ~ /^failed/) failed += $(i - 1)
  }
}

END {
  # A step that failed outside any test, such as the linter, counts as one.
  if (status && !failed) failed = 1
  printf "\n%d passed, %d failed\n", passed, failed
}
