#include "textflag.h"

// Adds the float32 at address, times the panel row in Y12 and Y13, to one row of the tile.
#define ACCUMULATE_ROW(address, low, high) \
	VBROADCASTSS address, Y14; \
	VFMADD231PS  Y12, Y14, low; \
	VFMADD231PS  Y13, Y14, high

#define STORE_ROW(index, low, high) \
	VMOVUPS low, (index*64)(DI); \
	VMOVUPS high, (index*64+32)(DI)

// func multiplyTileAVX2(output *tile, rows, panel *float32, depth int)
TEXT ·multiplyTileAVX2(SB), NOSPLIT, $0-32
	MOVQ output+0(FP), DI
	MOVQ rows+8(FP), SI
	MOVQ panel+16(FP), BX
	MOVQ depth+24(FP), CX
	LEAQ (CX*4), DX       // bytes per row
	LEAQ (DX)(DX*2), R8
	ADDQ SI, R8           // row 3
	VZEROALL

loop:
	VMOVUPS (BX), Y12
	VMOVUPS 32(BX), Y13
	ACCUMULATE_ROW((SI), Y0, Y1)
	ACCUMULATE_ROW((SI)(DX*1), Y2, Y3)
	ACCUMULATE_ROW((SI)(DX*2), Y4, Y5)
	ACCUMULATE_ROW((R8), Y6, Y7)
	ACCUMULATE_ROW((R8)(DX*1), Y8, Y9)
	ACCUMULATE_ROW((R8)(DX*2), Y10, Y11)
	ADDQ $4, SI
	ADDQ $4, R8
	ADDQ $64, BX
	DECQ CX
	JNZ  loop

	STORE_ROW(0, Y0, Y1)
	STORE_ROW(1, Y2, Y3)
	STORE_ROW(2, Y4, Y5)
	STORE_ROW(3, Y6, Y7)
	STORE_ROW(4, Y8, Y9)
	STORE_ROW(5, Y10, Y11)
	VZEROUPPER
	RET
