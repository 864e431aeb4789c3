{% import "ui.html" as ui %}
{% set result_tags = {
  "used_stored": ui.tag("Theirs is kept", "success"),
  "combined_entries": ui.tag("Combined with yours", "success"),
  "kept_submitted": ui.tag("Yours replaces theirs", "danger"),
} %}
<section class="edit-conflict">
  <div class="notice warning" role="alert">
    <h2>Someone else changed this while you had it open</h2>
    <p>Nothing is saved yet, and what you typed is still here. {{ "Check the form, then save again." if changes else "Their change doesn't affect this form, so save again." }}</p>
  </div>
  {% if changes %}
  <ul class="item-list" aria-label="Their changes">
    {% for change in changes %}
    <li>
      <p><strong>{{ change.label }}</strong><small class="stored-value">{{ "They changed it to: " ~ change.stored_text if change.stored_text else "They cleared it." }}</small></p>
      {{ result_tags[change.result] }}
    </li>
    {% endfor %}
  </ul>
  {% endif %}
</section>
