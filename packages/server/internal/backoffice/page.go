package backoffice

// Page is what the layout renders. A field whose name ends in ID holds a catalogue ID that starts
// with "backoffice."; any other text is shown as is, escaped.
type Page struct {
	Title    string
	Subtitle string
	Status   Cell
	BackPath string
	// Links are buttons beside the title.
	Links  []Link
	Blocks []Block
	// SideBlocks form a narrower column at the right.
	SideBlocks []Block
}

// Block is a Table, Details, Figures, Notice, Images, Thread or Form.
type Block interface {
	GetTemplateName() string
}

// Tone colours a badge or a notice.
type Tone string

// The tones.
const (
	ToneNeutral  Tone = "neutral"
	ToneAccent   Tone = "accent"
	TonePositive Tone = "positive"
	ToneWarning  Tone = "warning"
	ToneNegative Tone = "negative"
)

// Link is a labelled path.
type Link struct {
	LabelID    string
	Path       string
	IsSelected bool
}

// Cell is a value. A Path makes it a link, and a Tone makes it a badge.
type Cell struct {
	Text string
	// Note is a second, smaller line.
	Note      string
	Path      string
	Tone      Tone
	IsNumeric bool
}

// Item is a labelled value.
type Item struct {
	LabelID string
	Value   Cell
}

// Table lists rows.
type Table struct {
	TitleID string
	// Filters are shown as tabs above the rows.
	Filters   []Link
	ColumnIDs []string
	Rows      [][]Cell
	EmptyID   string
	// NextCursor links to the next page, whose handler reads it with Request.GetCursor.
	NextCursor *string
	// IsLive reloads the rows every few seconds without touching the page's forms.
	IsLive bool
}

// AddRow appends a row.
func (t *Table) AddRow(cells ...Cell) {
	t.Rows = append(t.Rows, cells)
}

// IsNumericColumn reports whether a column is right-aligned.
func (t Table) IsNumericColumn(columnIndex int) bool {
	return len(t.Rows) > 0 && t.Rows[0][columnIndex].IsNumeric
}

// Details is a card of labelled values.
type Details struct {
	TitleID string
	Items   []Item
}

// Figures is a row of headline numbers.
type Figures struct {
	Items []Item
}

// Notice is a highlighted message.
type Notice struct {
	Tone Tone
	Text string
}

// Images shows pictures side by side. Each link's Path is a download route.
type Images struct {
	Items []Link
}

// Thread is a conversation, oldest message first. It reloads like a live Table.
type Thread struct {
	Messages []ThreadMessage
}

// ThreadMessage is one bubble. IsOutgoing marks the bank's side.
type ThreadMessage struct {
	Author     string
	Time       string
	Text       string
	IsOutgoing bool
}

func (Table) GetTemplateName() string   { return "table" }
func (Details) GetTemplateName() string { return "details" }
func (Figures) GetTemplateName() string { return "figures" }
func (Notice) GetTemplateName() string  { return "notice" }
func (Images) GetTemplateName() string  { return "images" }
func (Thread) GetTemplateName() string  { return "thread" }
func (Form) GetTemplateName() string    { return "form" }

// Form posts to its own page. With no Action it is a search: it reloads the page with its fields
// in the query.
type Form struct {
	Action        string
	TitleID       string
	HintID        string
	Fields        []Field
	SubmitID      string
	IsDestructive bool
}

// FieldType selects a field's control. The zero value is a line of text.
type FieldType string

// The field types.
const (
	FieldTypeNumber   FieldType = "number"
	FieldTypeDate     FieldType = "date"
	FieldTypeDateTime FieldType = "datetime-local"
	FieldTypeTextArea FieldType = "textarea"
	FieldTypeSelect   FieldType = "select"
	FieldTypeCheckbox FieldType = "checkbox"
	FieldTypeFile     FieldType = "file"
	FieldTypeHidden   FieldType = "hidden"
)

// Field is one input. A refusal's field error appears under the field of the same Name.
type Field struct {
	Name    string
	LabelID string
	HintID  string
	Type    FieldType
	// Value is the initial text. A checkbox is checked when it is not empty.
	Value   string
	Options []Option
}

// Option is one choice of a select.
type Option struct {
	Value string
	Label string
}
