{% macro messages(field) %}
<div id="{{ field.id }}-messages" class="field-messages">
  {%- for error in field.errors if error is string %}<p class="field-error">{{ error }}</p>{% endfor %}
  {%- if field.description %}<p class="hint">{{ field.description }}</p>{% endif -%}
</div>
{% endmacro %}

{% macro control(field) %}
{{ field(aria_describedby=field.id ~ "-messages", aria_invalid="true" if field.errors else false, **kwargs) }}
{% endmacro %}

{% macro row(fields) %}
<div class="row" data-row>
  <div class="fields">{% for field in fields %}{{ render(field) }}{% endfor %}</div>
  <button class="button secondary" type="button" data-remove-row>Remove</button>
</div>
{% endmacro %}

{% macro render(field) %}
{% if field.flags.hidden %}
  {{ field() }}
{% elif field.create_blank_row is defined %}
  <fieldset class="field" data-next-index="{{ field.last_index + 1 }}">
    <legend>{{ field.label.text }}</legend>
    {% for entry in field %}{{ row(entry) }}{% endfor %}
    <template>{{ row(field.create_blank_row()) }}</template>
    {{ messages(field) }}
    <button class="button secondary" type="button" data-add-row>{{ field.add_label }}</button>
  </fieldset>
{% elif field.option_widget is defined and field.option_widget.input_type is defined %}
  <fieldset class="field" aria-describedby="{{ field.id }}-messages">
    <legend>{{ field.label.text }}</legend>
    <div class="options">
      {% for option in field %}<label class="option">{{ option(required=false) }}{{ option.label.text }}</label>{% endfor %}
    </div>
    {{ messages(field) }}
  </fieldset>
{% elif field.type == "BooleanField" %}
  <div class="field">
    <label class="option">{{ control(field) }}{{ field.label.text }}</label>
    {{ messages(field) }}
  </div>
{% else %}
  <div class="field">
    <div class="field-label">
      {{ field.label }}
      {% if field.flags.optional %}<span class="hint">Optional</span>{% endif %}
    </div>
    {% if field.suggestions_url is defined %}
      {{ control(field, autocomplete="off", data_suggestions_url=field.suggestions_url) }}
      <div class="suggestions" aria-live="polite"></div>
    {% else %}
      {{ control(field) }}
    {% endif %}
    {{ messages(field) }}
  </div>
{% endif %}
{% endmacro %}
