/* A field shows only for the changes that read it, or when it has an error. */

.form:not(:has([name='action']:is([value='change_type'], [value='renew']):checked))
  .field:has(#membership_type_id):not(:has(.field-error)),
.form:not(:has([name='action'][value='hold']:checked))
  .field:has(#starts_on, #month_count):not(:has(.field-error)) {
  display: none;
}

/* The chosen change needs its fields, so they are not marked as optional. Only a renewal does not. */
.form:not(:has([name='action'][value='renew']:checked)) .field-label .hint {
  display: none;
}
