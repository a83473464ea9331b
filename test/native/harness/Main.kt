// Runs the Kotlin core on the vectors in the directory args[0], and writes results.json there.
// expectedResults.ts defines the format.
package app.mornleaf.widgetbridge.core

import com.google.gson.Gson
import java.io.File

private class DrawingRequest(
    val time: Long,
    val size: WidgetSize,
    val isDark: Boolean,
)

private class Vector(
    val fileName: String,
    val times: List<Long>,
    val drawingRequests: List<DrawingRequest>,
)

private fun serialize(point: WidgetPoint) = listOf(point.x, point.y)

private fun serialize(rect: WidgetRect) = listOf(rect.x, rect.y, rect.width, rect.height)

private fun serializeColor(color: Int) = listOf(color shr 16, (color shr 8) and 0xFF, color and 0xFF)

private fun serialize(stop: ColorStop) = listOf(stop.offset, serializeColor(stop.color), stop.opacity)

private fun serialize(paint: PaintSpec): List<Any> =
    when (paint) {
        is PaintSpec.Solid -> {
            listOf("solid", serializeColor(paint.color), paint.opacity)
        }

        is PaintSpec.Gradient -> {
            val type = if (paint.isRadial) "radial" else "linear"
            listOf(type, serialize(paint.start), serialize(paint.end), paint.stops.map { serialize(it) })
        }
    }

private fun serialize(command: PathCommand): List<Any> =
    when (command) {
        is PathCommand.Move -> listOf("M", serialize(command.point))
        is PathCommand.Line -> listOf("L", serialize(command.point))
        is PathCommand.Curve -> listOf("C", serialize(command.control1), serialize(command.control2), serialize(command.end))
        PathCommand.Close -> listOf("Z")
    }

private fun serialize(outline: Outline): List<Any> =
    when (outline) {
        is Outline.Rectangle -> listOf("rectangle", serialize(outline.frame), outline.cornerRadius)
        is Outline.Path -> listOf("path", outline.commands.map { serialize(it) })
    }

private fun serialize(shape: DrawingShape) = listOf(serialize(shape.outline), serialize(shape.paint), shape.strokeWidth)

private fun serialize(drawing: Drawing): Map<String, Any> {
    val text = drawing.text
    return mapOf(
        "background" to drawing.background.map { serialize(it) },
        "foreground" to drawing.foreground.map { serialize(it) },
        "rows" to text.rows.map { listOf(it.text, serialize(it.frame)) },
        "fontFace" to text.fontFace.key,
        "fontSize" to text.fontSize,
        "letterSpacing" to text.letterSpacing,
        "alignment" to text.alignment.name.lowercase(),
        "textColor" to serializeColor(text.color),
    )
}

private fun serialize(content: SlotContent) = listOf(content.slotId, content.url, content.accessibilityLabel, content.textBlock.lines)

private fun runVector(
    vector: Vector,
    directory: File,
): Map<String, Any>? {
    val snapshot = decodeSnapshot(File(directory, vector.fileName).readText()) ?: return null
    val contents = vector.times.map { time -> resolveSlotContents(snapshot, time).map { serialize(it) } }
    val drawings =
        vector.drawingRequests.map { request ->
            resolveSlotContents(snapshot, request.time).map { serialize(createDrawing(it, request.size, request.isDark)) }
        }
    val changeTimes = vector.times.map { listOf(getNextChangeTime(snapshot, it)) }
    return mapOf("contents" to contents, "drawings" to drawings, "changeTimes" to changeTimes)
}

fun main(args: Array<String>) {
    val directory = File(args[0])
    val vectors = Gson().fromJson(File(directory, "vectors.json").readText(), Array<Vector>::class.java)
    val output =
        mapOf(
            "fontNames" to FontFace.entries.associate { it.key to it.fileName },
            "results" to vectors.map { runVector(it, directory) },
        )
    File(directory, "results.json").writeText(Gson().toJson(output))
}
